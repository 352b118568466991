{% extends "common/base.html" %}
{% block title %}Confirm your email{% endblock %}
{% block content %}
  <h1>Confirm your email</h1>
  <p class="lead">Enter the password that you chose when you created your account.</p>
  <form method="post" novalidate>
    {% include "accounts/_fields.html" %}
    <p class="links"><a href="{% url 'password_reset' %}">Forgot your password?</a></p>
    <button class="button">Confirm my email</button>
  </form>
{% endblock %}
