{% extends "common/result.html" %}
{% block icon %}icon-warning{% endblock %}
