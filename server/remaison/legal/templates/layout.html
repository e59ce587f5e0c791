{% set contact %}<a href="mailto:{{ operator.contact_email }}">{{ operator.contact_email }}</a>{% endset -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#FAFAF7" />
    <title>{% block title %}{% endblock %} · Remaison</title>
    <link rel="icon" href="data:," />
    <style>
      {% include "style.css" %}
    </style>
  </head>
  <body>
    <header>
      <p class="brand">Remaison</p>
      <nav aria-label="Legal pages">
        {% for name, label in [("terms", "Terms"), ("privacy", "Privacy"), ("account-deletion", "Delete account")] %}
        <a href="{{ name }}" aria-current="{{ 'page' if name == page else 'false' }}">{{ label }}</a>
        {% endfor %}
      </nav>
    </header>
    <main>
      <h1>{{ self.title() }}</h1>
      <p class="updated">Updated 10 January 2027</p>
      <section class="summary" aria-label="In short">{% block summary %}{% endblock %}</section>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <p>Remaison is operated by {{ operator.name }}.<br />{{ contact }}</p>
    </footer>
  </body>
</html>
