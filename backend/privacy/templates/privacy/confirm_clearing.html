{% extends "admin/base_site.html" %}
{% block bodyclass %}delete-confirmation{% endblock %}
{% block content %}
  <p>
    Each person is emailed first. Their profile, ID copies, drafts, messages, notifications and sign-in records are then
    deleted, unpaid applications are cancelled, and the account is closed. Permits, payments and decisions remain.
    This cannot be undone.
  </p>
  <form method="post">
    {% csrf_token %}
    <ul>
      {% for deletion_request in requests %}
        <li>
          {{ deletion_request.business_name }} ({{ deletion_request.user.email }})
          <input type="hidden" name="_selected_action" value="{{ deletion_request.pk }}">
        </li>
      {% endfor %}
    </ul>
    <input type="hidden" name="action" value="clear_requests">
    <input type="submit" name="is_confirmed" value="Clear personal data">
    <a class="button cancel-link" href="{% url 'admin:privacy_deletionrequest_changelist' %}">Go back</a>
  </form>
{% endblock %}
