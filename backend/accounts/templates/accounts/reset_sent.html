{% extends "common/result.html" %}
{% block title %}Check your email{% endblock %}
{% block icon %}icon-mail{% endblock %}
{% block heading %}Check your email{% endblock %}
{% block message %}If <strong>{{ email }}</strong> has an account, a link is on its way. Look in your spam too.{% endblock %}
{% block actions %}
  {% include "accounts/_back_to_sign_in.html" %}
{% endblock %}
