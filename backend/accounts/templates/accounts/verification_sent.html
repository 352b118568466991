{% extends "common/result.html" %}
{% block title %}Check your email{% endblock %}
{% block icon %}icon-mail{% endblock %}
{% block heading %}Check your email{% endblock %}
{% block message %}
  {% if is_resend %}
    If <strong>{{ email }}</strong> is waiting to be confirmed, a new link is on its way.
  {% else %}
    We sent a link to <strong>{{ email }}</strong>. Open it, then sign in.
  {% endif %}
{% endblock %}
{% block actions %}
  <a class="button" href="{% url 'sign_in' %}">Sign in</a>
  <form method="post" action="{% url 'resend_verification' %}">
    {% csrf_token %}
    <input type="hidden" name="email" value="{{ email }}">
    <button class="button secondary">Send the link again</button>
  </form>
{% endblock %}
