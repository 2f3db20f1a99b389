{% import "partials/components.html" as ui %}

<div class="split" id="form" data-live>
  <section class="card stack">
    <h2 class="panel-title">{{ page.translate("account.form.terms") }}</h2>
    {%- if details.description.is_empty() %}
    <p class="secondary-text">{{ page.translate("account.form.no_terms") }}</p>
    {%- else %}
    <p class="multiline">{{ details.description }}</p>
    {%- endif %}
    <dl class="answers">
      {%- if !details.transport_options.is_empty() %}
      <div><dt>{{ page.translate("csv.transport") }}</dt><dd>{{ details.transport_options|join(" · ") }}</dd></div>
      {%- endif %}
      {%- if !details.classes.is_empty() %}
      <div><dt>{{ page.translate("account.form.classes") }}</dt><dd>{{ details.classes|join(" · ") }}</dd></div>
      {%- endif %}
      {%- if !details.questions.is_empty() %}
      <div>
        <dt>{{ page.translate("account.form.questions") }}</dt>
        {%- for question in details.questions %}<dd>{{ question.label }}</dd>{% endfor %}
      </div>
      {%- endif %}
    </dl>
  </section>
  {%- if let Some(key) = details.invite_image_key %}
  <a class="card invitation" href="/media/{{ key }}"><img src="/media/{{ key }}" alt="{{ page.translate("account.form.invitation") }}"></a>
  {%- endif %}
</div>
