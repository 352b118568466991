{% extends "common/result.html" %}
{% block title %}Password changed{% endblock %}
{% block icon %}icon-success{% endblock %}
{% block heading %}Password changed{% endblock %}
{% block message %}Sign in with your new password.{% endblock %}
{% block actions %}
  {% include "accounts/_open_app.html" %}
{% endblock %}
