{% extends "common/result.html" %}
{% block title %}This link has expired{% endblock %}
{% block icon %}icon-warning{% endblock %}
{% block heading %}This link has expired{% endblock %}
{% block message %}A confirmation link works for 24 hours. We can send you a new one.{% endblock %}
{% block actions %}
  <a class="button" href="{% url 'resend_verification' %}">Get a new link</a>
{% endblock %}
