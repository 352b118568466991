{% extends "common/base.html" %}
{% block title %}Resend confirmation{% endblock %}
{% block content %}
  <h1>Resend confirmation</h1>
  <p class="lead">Enter the email that you signed up with.</p>
  <form method="post" novalidate>
    {% include "accounts/_fields.html" %}
    <button class="button">Send the link</button>
  </form>
  {% include "accounts/_back_to_sign_in.html" %}
{% endblock %}
