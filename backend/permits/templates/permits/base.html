<!doctype html>
<html lang="{{ language|default:'en' }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="format-detection" content="telephone=no">
<title>{% block title %}Tsela{% endblock %}</title>
<link rel="icon" href="data:,">
<style nonce="{{ csp_nonce }}">{% include "permits/check.css" %}</style>
</head>
<body>
{% block body %}{% endblock %}
</body>
</html>
