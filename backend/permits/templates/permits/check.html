{% extends "permits/base.html" %}
{% load i18n %}
{# check_page.py passes the output to string.Template, so write a dollar sign as $$ here and in the included files. #}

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
