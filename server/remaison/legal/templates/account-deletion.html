{% extends "layout.html" %}
{% block title %}Delete your account{% endblock %}
{% block summary %}
<p>
  <strong>Deleting your account does not cancel PRO.</strong> To stop the charges, cancel it first in your
  <a href="https://apps.apple.com/account/subscriptions">App Store</a> or
  <a href="https://play.google.com/store/account/subscriptions">Google Play</a> subscriptions.
</p>
{% endblock %}
{% block content %}
<h2>In the app</h2>
<ol>
  <li>Save any designs that you want to keep to your photos.</li>
  <li>Open <strong>Settings</strong> and tap <strong>Delete account</strong>.</li>
  <li>Confirm. Your account is deleted right away, and this can’t be undone.</li>
</ol>

<h2>Without the app</h2>
<p>
  Write to {{ contact }} from the address that you sign in with, and ask us to delete your Remaison account. We’ll check
  that the request is yours and delete the account within 30 days.
</p>

<h2>What is deleted</h2>
<ul>
  <li>Your e-mail address, passkeys and sign-ins on every phone</li>
  <li>All your photos, marked areas and designs, including one that is still being made</li>
  <li>Your reports, and our record of your subscription</li>
</ul>

<h2>What remains</h2>
<p>
  Pictures that you saved or shared stay where you put them. Apple or Google keeps its own record of your purchases. If
  your subscription is still running, you can move it to a new account with <strong>Restore purchases</strong>.
</p>
<p>Server logs and backups are not edited. They are removed as they expire.</p>

<h2>Only want to remove your photos?</h2>
<p><strong>Settings › Delete all designs</strong> removes your designs and their photos, and keeps your account.</p>
{% endblock %}
