{% extends "common/result.html" %}
{% block title %}Email confirmed{% endblock %}
{% block icon %}icon-success{% endblock %}
{% block heading %}Email confirmed{% endblock %}
{% block message %}Your account is ready. Sign in to set up your business profile.{% endblock %}
{% block actions %}
  {% include "accounts/_open_app.html" %}
{% endblock %}
