{% if request.session.authorization_request %}
  <a class="button" href="{% url 'sign_in' %}">Sign in</a>
  <a class="button secondary" href="tsela://">Open Tsela</a>
{% else %}
  <a class="button" href="tsela://">Open Tsela</a>
{% endif %}
