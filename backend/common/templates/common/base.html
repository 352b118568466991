{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta name="color-scheme" content="light">
    <title>{% block title %}{{ title }}{% endblock %} · Tsela</title>
    <link rel="icon" href="{% static 'common/logo.svg' %}">
    <link rel="stylesheet" href="{% static 'common/pages.css' %}">
  </head>
  <body>
    <header><img src="{% static 'common/logo.svg' %}" alt="" width="32" height="32">Tsela</header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      {{ agency.name }}<br>
      <a href="mailto:{{ agency.email }}">{{ agency.email }}</a> · <a href="/privacy">Privacy notice</a>
    </footer>
  </body>
</html>
