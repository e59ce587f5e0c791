{% extends "layout.html" %}
{% block title %}Terms of use{% endblock %}
{% block summary %}
<ul>
  <li>The app is free to download. Making a design needs PRO.</li>
  <li>PRO renews until you cancel it in your App Store or Google Play account.</li>
  <li>Your photos stay yours, and so do your designs.</li>
  <li>A design is inspiration, not a building plan.</li>
</ul>
{% endblock %}
{% block content %}
<h2>Who these terms are with</h2>
<p>
  These terms are an agreement between you and {{ operator.name }} (“we”). They apply when you use Remaison. You must be
  old enough to enter into a contract where you live, or have a parent’s or guardian’s permission.
</p>

<h2>Designs are for inspiration</h2>
<p>
  Designs are made by software from a single photo. They can be inaccurate: sizes may be off, products may not exist,
  and a change may be unsafe or need a permit. Check measurements, materials and safety with a professional before you
  buy or build. Paint looks different on a wall than on a screen, so test a sample first.
</p>

<h2>PRO subscription</h2>
<ul>
  <li>PRO is sold weekly or yearly. It unlocks all six tools, with no daily limit.</li>
  <li>You see the price, the billing period and any free trial before you confirm. Apple or Google takes the payment.</li>
  <li>
    PRO renews at the end of each period, and a free trial turns into a paid period. To avoid the next charge, cancel at
    least 24 hours before it, under <strong>Settings › Manage subscription</strong>.
  </li>
  <li>If you cancel, PRO lasts until the end of the period you paid for. After that you can still view, save and share your designs.</li>
  <li><strong>Deleting the app or your account does not cancel PRO.</strong></li>
  <li>Refunds follow the rules of the store where you subscribed. A refund ends PRO.</li>
  <li>One subscription covers one Remaison account, on any of your phones.</li>
</ul>

<h2>Fair use</h2>
<p>
  You can make one design at a time, and you need an internet connection. After many requests in a few minutes, the app
  asks you to wait briefly.
</p>
<p>
  Use only photos that you have the right to use. Don’t use Remaison to make sexual, violent, hateful or unlawful images,
  to pass off a design as the real state of a property, or to send automated requests. We may refuse such requests and
  close accounts that make them. If a design looks wrong or offensive, choose <strong>Report</strong> in its menu.
</p>

<h2>Your photos and designs</h2>
<p>
  You keep all rights to your photos, and we claim none in your designs. You allow us to store and process them only to
  provide Remaison to you, as the <a href="privacy">privacy policy</a> describes.
</p>

<h2>Our responsibility</h2>
<p>
  We work to keep Remaison available, but can’t promise that it will always work or that a design will meet your needs.
  As far as the law allows, we are not liable for purchases or work that you base on a design. Nothing here limits your
  rights as a consumer.
</p>

<h2>Leaving, and changes</h2>
<p>
  You can <a href="account-deletion">delete your account</a> at any time. If we change these terms in a way that matters,
  we’ll tell you before the change applies. Questions go to {{ contact }}.
</p>
{% endblock %}
