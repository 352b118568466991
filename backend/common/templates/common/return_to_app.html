{% extends "common/result.html" %}
{% block title %}Return to the app{% endblock %}
{% block icon %}icon-arrow{% endblock %}
{% block heading %}Back to Tsela{% endblock %}
{% block message %}If the app does not open by itself, use the button.{% endblock %}
{% block actions %}<a class="button" href="{{ url }}">Return to app</a>{% endblock %}
