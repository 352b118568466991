{% extends "common/base.html" %}
{% block title %}Reset your password{% endblock %}
{% block content %}
  <h1>Reset your password</h1>
  <p class="lead">We will email you a link to choose a new one.</p>
  <form method="post" novalidate>
    {% include "accounts/_fields.html" %}
    <button class="button">Send the link</button>
  </form>
  {% include "accounts/_back_to_sign_in.html" %}
{% endblock %}
