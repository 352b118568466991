{% extends "common/base.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
  <h1>Sign in</h1>
  <p class="lead">For operators and agency staff.</p>
  <form method="post" novalidate>
    {% include "accounts/_fields.html" %}
    <p class="links">
      <a href="{% url 'password_reset' %}">Forgot your password?</a>
      {% if form.non_field_errors %}<a href="{% url 'resend_verification' %}">Resend confirmation</a>{% endif %}
    </p>
    <button class="button">Sign in</button>
  </form>
  <a class="button secondary" href="{% url 'sign_up' %}">Create an account</a>
{% endblock %}
