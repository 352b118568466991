{% extends "common/result.html" %}
{% block title %}Too many attempts{% endblock %}
{% block icon %}icon-warning{% endblock %}
{% block heading %}Too many attempts{% endblock %}
{% block message %}Sign-in is paused for 15 minutes. Resetting your password lets you in at once.{% endblock %}
{% block actions %}
  <a class="button" href="{% url 'password_reset' %}">Reset password</a>
  {% include "accounts/_back_to_sign_in.html" %}
{% endblock %}
