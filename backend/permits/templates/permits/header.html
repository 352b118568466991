{% load i18n %}<header>
  <svg width="32" height="32" viewBox="0 0 64 64" aria-hidden="true"><rect width="64" height="64" rx="18" fill="#f59e0b"/><path d="M15 13h34a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2H38l6 29H20l6-29H15a2 2 0 0 1-2-2v-6a2 2 0 0 1 2-2z" fill="#111"/><path d="M32 26v26" stroke="#f59e0b" stroke-width="2.5" stroke-dasharray="5.5 4"/></svg>
  Tsela
  <nav aria-label="{% translate 'Language' %}">
    {% for code, name in languages %}<a href="?lang={{ code }}" hreflang="{{ code }}"{% if code == language %} aria-current="true"{% endif %}>{{ code|upper }}</a>{% endfor %}
  </nav>
</header>
