{% extends "permits/base.html" %}
{% load i18n %}

{% block title %}{{ banner.title }} · Tsela{% endblock %}

{% block body %}
{% include "permits/header.html" %}
<main>
  {% include "permits/banner.html" %}
  {% if permit %}{% include "permits/details.html" %}{% endif %}
  <p class="note">{% translate "Checked with the agency on" %} {{ checked_at|date:"j F Y, H:i" }}</p>
</main>
<script nonce="{{ request.csp_nonce }}">{% include "permits/onlineCheck.js" %}</script>
{% endblock %}
