{% extends "common/base.html" %}
{% block title %}Choose a password{% endblock %}
{% block content %}
  <h1>Choose a password</h1>
  <p class="lead">Saving it signs you out on all your phones.</p>
  <form method="post" novalidate>
    {% include "accounts/_fields.html" %}
    <button class="button">Save password</button>
  </form>
{% endblock %}
