{% extends "permits/base.html" %}
{% load i18n %}

{% block body %}
{% for language, language_name in languages %}{% language language %}
<template lang="{{ language }}">
  {% include "permits/header.html" %}
  <main>
    {% for result, banner in banners.items %}<div data-result="{{ result }}">{% include "permits/banner.html" %}</div>{% endfor %}
    <p class="notice">
      {% translate "No connection to the agency." %}
      <strong data-verified>{% translate "Revocations checked up to" %} <span data-field="refreshedAt"></span></strong>
    </p>
    <div data-verified>{% include "permits/details.html" %}</div>
    <button type="button" data-retry>{% translate "Try again online" %}</button>
    {% for permit_type, label in permit_type_labels.items %}<data value="{{ permit_type }}" hidden>{{ label }}</data>{% endfor %}
  </main>
</template>
{% endlanguage %}{% endfor %}
<script type="module" nonce="{{ csp_nonce }}" id="offline-check" data-time-zone="{{ time_zone }}">{% include "permits/offlineCheck.js" %}</script>
{% endblock %}
