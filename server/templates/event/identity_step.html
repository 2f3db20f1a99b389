<form class="screen" data-view="identity" data-action="completeIdentityStep" method="post" novalidate hidden>
  {{ form::step_header(1, "form.identity.title") }}
  <div class="container screen-body">
    {{ form::correction_notice() }}

    <h2 class="section-title">{{ page.translate("form.identity.guardian") }}</h2>
    <div class="card stack stack-loose">
      {{ form::name_field("guardianName", "form.identity.guardian_name", "form.identity.guardian_name_required", "name") }}
      <div data-field="guardianPhone">
        <label class="field-label" for="guardianPhone">{{ page.translate("form.identity.phone") }}</label>
        <input class="input" id="guardianPhone" name="guardianPhone" type="tel" required autocomplete="tel" placeholder="(00) 00000-0000" aria-describedby="guardianPhone-error">
        {{ form::field_error("guardianPhone", "form.identity.phone_required") }}
      </div>
    </div>

    <h2 class="section-title">{{ page.translate("form.identity.child") }}</h2>
    <div class="card stack stack-loose">
      {{ form::name_field("participantName", "form.identity.child_name", "form.identity.child_name_required", "off") }}
      {%- if !event.classes.is_empty() %}
      <div data-field="className">
        {%- if self.has_few_short_classes() %}
        <fieldset role="radiogroup" aria-required="true" aria-describedby="className-error">
          <legend class="field-label">{{ page.translate("form.class") }}</legend>
          <div class="chips">
            {%- for class_name in event.classes %}
            {{ form::radio("className", class_name, class_name, "chip") }}
            {%- endfor %}
          </div>
        </fieldset>
        {%- else %}
        <label class="field-label" for="className">{{ page.translate("form.class") }}</label>
        <div class="select">
          <select class="input" id="className" name="className" required aria-describedby="className-error">
            <option value="">{{ page.translate("form.identity.class_required") }}</option>
            {%- for class_name in event.classes %}
            <option value="{{ class_name }}">{{ class_name }}</option>
            {%- endfor %}
          </select>
          {{ ui::icon("chevron-down") }}
        </div>
        {%- endif %}
        {{ form::field_error("className", "form.identity.class_required") }}
      </div>
      {%- endif %}
    </div>
  </div>
  {{ form::continue_footer() }}
</form>
