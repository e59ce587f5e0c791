{% extends "layout.html" %}
{% block title %}Privacy policy{% endblock %}
{% block summary %}
<ul>
  <li>No photo leaves your phone until you agree to it.</li>
  <li>Location and camera details are removed from every photo.</li>
  <li>Your photos are not used to train AI and are not sent to an outside AI service.</li>
  <li>There are no ads and no tracking, and we don’t sell your data.</li>
</ul>
{% endblock %}
{% block content %}
<h2>Who is responsible</h2>
<p>{{ operator.name }} (“we”) operates Remaison and is responsible for your data. You can reach us at {{ contact }}.</p>

<h2>What we keep, and why</h2>
<dl>
  <dt>Your e-mail address</dt>
  <dd>To send you sign-in codes and to recognize your account.</dd>
  <dt>Passkeys, if you add them</dt>
  <dd>Each one’s public key, name and dates of use. Your face, fingerprint and screen lock never reach us.</dd>
  <dt>Photos and designs</dt>
  <dd>The photos you choose, the areas you mark, your options and descriptions, and the results, so that we can make your designs and show them in Recents.</dd>
  <dt>Your subscription</dt>
  <dd>The plan, its status and dates, and the store’s reference for it, to unlock PRO. We never see your payment details.</dd>
  <dt>Reports</dt>
  <dd>If you report a design, we keep your reason, your comment and the design’s options until you delete your account, so that we can look into it.</dd>
  <dt>Technical records</dt>
  <dd>Logs of requests and errors, to fix faults, and short-lived counts of requests from your account and IP address, to limit abuse.</dd>
</dl>
<p>
  We use this data to provide the service you asked for and to keep it safe. We process your photos with your consent,
  which you can withdraw by deleting them.
</p>

<h2>Where your photos go</h2>
<p>
  Photos are uploaded to our servers and edited by software, including an AI image model, that we run ourselves. Other
  users can’t see them. We look at a photo or design only if you report it or ask us to, or if the law requires it. A
  design goes elsewhere only when you save or share it.
</p>

<h2>Who else is involved</h2>
<p>
  The companies that host our servers and deliver our e-mail handle data on our behalf. Apple or Google handles your
  payment, and receives a random account number from us to match the purchase to your account.
</p>

<h2>How long we keep it</h2>
<ul>
  <li>A design and its photo stay until you delete the design or your account.</li>
  <li>Failed or canceled designs, and photos that no design uses, are removed after 24 hours.</li>
  <li>Copies that the app keeps on your phone are removed when you sign out. Pictures you saved to your photo library stay there.</li>
</ul>

<h2>Camera and photo library</h2>
<p>
  The app asks before it uses the camera or saves to your library, and uploads only the photos you choose. You can change
  these permissions in your phone’s settings.
</p>

<h2>Your choices</h2>
<p>
  In the app you can delete one design, all designs, or <a href="account-deletion">your whole account</a>. To get a copy
  of your data, correct it, or object to how we use it, write to {{ contact }}. You can also complain to your data
  protection authority.
</p>

<h2>Children</h2>
<p>Remaison is not meant for children under 13. If a child has made an account, tell us and we will delete it.</p>
{% endblock %}
