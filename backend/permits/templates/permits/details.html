{% load i18n %}<section class="card">
  <h2>{% translate "Compare with the vehicle" %}</h2>
  <p class="plate" data-field="registration">{{ registration }}</p>
</section>
<dl class="card">
  <div><dt>{% translate "Holder" %}</dt><dd dir="auto" data-field="businessName">{{ business_name }}</dd></div>
  <div><dt>{% translate "Type" %}</dt><dd data-field="permitType">{{ type_label }}</dd></div>
  <div><dt>{% translate "Valid from" %}</dt><dd data-field="validFrom">{{ valid_from }}</dd></div>
  <div><dt>{% translate "Valid to" %}</dt><dd data-field="validTo">{{ valid_to }}</dd></div>
</dl>
<p class="note">{% translate "Read the country and the route on the permit itself." %}</p>
