{% extends "permits/base.html" %}
{% load i18n %}
{# Rendered once for each language and result. check_page.py fills in the permit's values, so filters cannot see them. #}

{% block title %}{{ banner.title }} · Tsela{% endblock %}

{% block body %}
{% include "permits/header.html" %}
<main>
  {% include "permits/banner.html" %}
  {% if has_permit %}{% include "permits/details.html" %}{% endif %}
  <p class="note">{% translate "Checked with the agency on" %} {{ checked_at }}</p>
</main>
<script nonce="{{ csp_nonce }}">{% include "permits/onlineCheck.js" %}</script>
{% endblock %}
