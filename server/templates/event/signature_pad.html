<div class="fixed-screen pad-screen" data-view="pad" hidden>
  <header class="header">
    <div class="container row">
      {{ form::back_button() }}
      <h1 class="header-bar-title" tabindex="-1">{{ page.translate("form.signature.label") }}</h1>
    </div>
  </header>
  <div class="container pad-body">
    <p class="pad-instruction">{{ page.translate("form.pad.instruction") }}</p>
    <div class="signature-sheet">
      <span class="signature-caption" data-text="%{guardianName}"></span>
      <canvas id="signature-pad" role="img" aria-label="{{ page.translate("form.pad.label") }} {{ page.translate("form.signature.paper") }}"></canvas>
    </div>
    <p class="secondary-text rotate-hint">{{ page.translate("form.pad.rotate") }}</p>
  </div>
  <div class="screen-footer">
    <div class="container columns">
      <button type="button" class="button button-secondary" data-action="clearSignature">{{ page.translate("form.signature.clear") }}</button>
      <button type="button" class="button" data-action="goBack">{{ page.translate("form.pad.done") }}</button>
    </div>
  </div>
</div>
