<a class="button secondary" href="{% url 'sign_in' %}">Back to sign in</a>
