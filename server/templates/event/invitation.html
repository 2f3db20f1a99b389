{%- if let Some(key) = event.invite_image_key %}
<div class="fixed-screen" data-view="invitation" hidden>
  <header class="header">
    <div class="container row">
      {{ form::back_button() }}
      <h1 class="header-bar-title row-main" tabindex="-1">{{ page.translate("form.invitation.title") }}</h1>
      <button type="button" class="header-button" id="zoom-button" data-action="toggleZoom" aria-pressed="false" aria-label="{{ page.translate("form.invitation.zoom") }}">{{ ui::icon("zoom") }}</button>
    </div>
  </header>
  <div class="invitation-viewport" id="invitation-viewport" tabindex="0">
    <img loading="lazy" src="/media/{{ key }}" alt="{{ page.translate_with("form.invitation.description", "title", event.terms.title.as_str()) }}" data-action="toggleZoom">
  </div>
</div>
{%- endif %}
