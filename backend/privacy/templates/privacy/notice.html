{% extends "common/base.html" %}
{% block title %}Privacy notice{% endblock %}
{% block content %}
  <h1>Privacy notice</h1>
  <p class="lead">{{ agency.name }} uses your details to decide on cross-border permits and to issue them.</p>

  <section class="card">
    <h2>What we collect</h2>
    <ul>
      <li>Your email, legal name, ID or passport number and phone number.</li>
      <li>Your business name, registration number and tax number.</li>
      <li>Your vehicles, applications, documents and messages.</li>
      <li>The amount and reference of each payment. Your card details go only to the payment gateway.</li>
      <li>The time, network address and browser of each sign-in, for 90 days.</li>
      <li>Crash reports, with your account number but no profile details.</li>
    </ul>
  </section>

  <section class="card">
    <h2>Who sees it</h2>
    <ul>
      <li>Reviewers see your profile and an application once you submit it. They never see drafts.</li>
      <li>
        Anyone who scans your permit’s code sees your business name, the vehicle’s registration, and the permit’s type,
        dates and status.
      </li>
      <li>Crash reports go to Google’s Firebase Crashlytics.</li>
    </ul>
  </section>

  <section class="card">
    <h2>How we protect it</h2>
    <p>
      Everything is encrypted on its way to us. Your ID and registration numbers are encrypted in our database, and so
      are the permits saved on your phone. Documents are private, and a link to one works for 10 minutes.
    </p>
  </section>

  <section class="card">
    <h2>Deleting your data</h2>
    <p>
      In the app, open Account and choose Request data deletion. Within 30 days we email you, delete your profile, ID
      copies, drafts, messages, notifications and sign-in records, and close the account. An application that you have
      paid for is decided first.
    </p>
  </section>

  <section class="card">
    <h2>What we keep</h2>
    <p>
      The agency must keep its records of permits, payments and decisions. They include the business name, the vehicle’s
      details and the vehicle’s documents that you submitted.
    </p>
  </section>

  <section class="card">
    <h2>Questions and corrections</h2>
    <p>
      You can correct your profile in the app. For anything else, email
      <a href="mailto:{{ agency.email }}">{{ agency.email }}</a> or call {{ agency.phone }}.
    </p>
  </section>
{% endblock %}
