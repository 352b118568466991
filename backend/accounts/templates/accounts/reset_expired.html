{% extends "common/result.html" %}
{% block title %}This link has expired{% endblock %}
{% block icon %}icon-warning{% endblock %}
{% block heading %}This link has expired{% endblock %}
{% block message %}A password link works once, for 24 hours. We can send you a new one.{% endblock %}
{% block actions %}
  <a class="button" href="{% url 'password_reset' %}">Get a new link</a>
{% endblock %}
