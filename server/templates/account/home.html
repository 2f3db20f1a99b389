{% extends "account/frame.html" %}
{% import "partials/components.html" as ui %}
{% import "account/components.html" as parts %}

{% block title %}{{ page.translate("home.title") }}{% endblock %}

{% block metadata %}
  <meta name="description" content="{{ page.translate("home.description") }}">
  <link rel="canonical" href="{{ page.get_absolute_url("/") }}">
{%- endblock %}

{% block frame_class %}home{% endblock %}

{% block navigation %}
<a class="button button-accent" href="/account">{% if is_signed_in %}{{ page.translate("home.my_events") }}{% else %}{{ page.translate("account.sign_in.title") }}{% endif %}</a>
{% endblock %}

{% block heading %}
<div class="hero">
  <div>
    <h1>{{ page.translate("home.title") }}</h1>
    <p class="header-subtitle">{{ page.translate("home.description") }}</p>
  </div>
  <svg class="hero-illustration" viewBox="0 0 360 280" aria-hidden="true">
    <rect class="slip-shadow" x="96" y="22" width="190" height="236" rx="20" transform="rotate(8 190 140)"/>
    <g transform="rotate(-4 170 140)">
      <rect class="slip-paper" x="70" y="16" width="200" height="248" rx="20"/>
      <path class="slip-heading" d="M98 50h92"/>
      <path class="slip-text" d="M96 80h148M96 98h148M96 116h96"/>
      <rect class="slip-choice" x="92" y="138" width="156" height="34" rx="11"/>
      <path class="slip-answer" d="m106 155 5 5 9-11m14 6h76"/>
      <path class="slip-signature" d="M100 226c14-34 26-40 22-20s-8 30 4 12 14-8 14 0 8 2 14-8 8 4 12 8 10-14 16-12-2 14 10 10 22-8 40-8"/>
      <path class="slip-rule" d="M94 240h152"/>
    </g>
    <image href="{{ page.get_asset_url("favicon.svg")? }}" x="244" y="168" width="76" height="76" transform="rotate(6 282 206)"/>
  </svg>
</div>
{% endblock %}

{% block content %}
<div class="entry-cards">
  <section class="card stack">
    <div>
      <h2>{{ page.translate("home.family.title") }}</h2>
      <p class="secondary-text">{{ page.translate("home.family.message") }}</p>
    </div>
    <form class="stack" action="/e">
      <div>
        <label class="field-label" for="event-code">{{ page.translate("home.family.code") }}</label>
        <input class="input input-code" id="event-code" name="code" required autocomplete="off" autocapitalize="characters" autocorrect="off" spellcheck="false" enterkeyhint="go">
      </div>
      <button class="button">{{ page.translate("home.family.open") }}</button>
    </form>
    <p class="notice">{{ ui::icon("lock") }}{{ page.translate("home.family.privacy") }}</p>
  </section>
  <section class="card stack">
    <div>
      <h2>{{ page.translate("home.organizer.title") }}</h2>
      <p class="secondary-text">{{ page.translate("account.sign_in.message") }}</p>
    </div>
    {%- if is_signed_in %}
    <a class="button" href="/account">{{ page.translate("home.organizer.open") }}</a>
    {%- else %}
    {% include "account/sign_in_form.html" %}
    {%- endif %}
  </section>
</div>

<section class="home-steps">
  <h2>{{ page.translate("home.steps") }}</h2>
  <ol>
    {%- for (name, icon_name) in [("create", "document"), ("sign", "pencil"), ("follow", "hourglass"), ("leave", "printer")] %}
    <li>
      <span class="icon-tile">{{ ui::icon(icon_name) }}</span>
      <h3>{{ page.translate("home.step.{}.title"|format(name)) }}</h3>
      <p>{{ page.translate("home.step.{}.message"|format(name)) }}</p>
    </li>
    {%- endfor %}
  </ol>
</section>
{% endblock %}

{% block footer_links %}
<a class="link-button" href="/account/delete">{{ page.translate("account.delete.title") }}</a>
{% endblock %}
