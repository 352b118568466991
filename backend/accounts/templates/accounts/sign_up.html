{% extends "common/base.html" %}
{% block title %}Create an account{% endblock %}
{% block content %}
  <h1>Create an account</h1>
  <p class="lead">Apply for, renew and show your cross-border permits.</p>
  <form method="post" novalidate>
    {% include "accounts/_fields.html" %}
    <p class="hint">The <a href="/privacy">privacy notice</a> says what we collect and what we keep.</p>
    <button class="button">Create account</button>
  </form>
  {% include "accounts/_back_to_sign_in.html" %}
{% endblock %}
