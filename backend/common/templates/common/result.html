{% extends "common/base.html" %}
{% block content %}
  <section class="result">
    <div class="icon-tile {% block icon %}icon-success{% endblock %}"></div>
    <h1>{% block heading %}{{ title }}{% endblock %}</h1>
    <p class="lead">{% block message %}{{ message }}{% endblock %}</p>
  </section>
  {% block actions %}{% endblock %}
{% endblock %}
