{% import "account/components.html" as parts %}
<form class="stack" method="post" action="/account/sign-in">
  <input type="hidden" name="next" value="{{ form.next_path }}">
  <div>
    <label class="field-label" for="email">{{ page.translate("account.email") }}</label>
    <input class="input" id="email" name="email" value="{{ form.email }}" required inputmode="email" autocomplete="email" autocapitalize="none" spellcheck="false" placeholder="{{ page.translate("account.sign_in.placeholder") }}"{{ parts::error_attributes(form.error) }}>
    {{ parts::field_error(form.error) }}
  </div>
  <button class="button">{{ page.translate("account.sign_in.submit") }}</button>
</form>
{%- for (id, name) in form.providers %}
<a class="button button-secondary" href="{{ form.build_provider_url(id) }}">{{ page.translate_with("account.sign_in.provider", "name", name) }}</a>
{%- endfor %}
