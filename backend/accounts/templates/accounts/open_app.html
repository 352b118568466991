{% extends "common/result.html" %}
{% block title %}Sign in from the app{% endblock %}
{% block icon %}icon-arrow{% endblock %}
{% block heading %}Sign in from the app{% endblock %}
{% block message %}Open Tsela on your phone and tap Sign in.{% endblock %}
{% block actions %}
  {% include "accounts/_open_app.html" %}
{% endblock %}
