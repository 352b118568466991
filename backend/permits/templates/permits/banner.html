<div class="banner {{ banner.tone }}" role="status">
  <svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="12" fill="currentColor"/><path d="{{ banner.icon_path }}"/></svg>
  <h1>{{ banner.title }}</h1>
  <p>{{ banner.description }}</p>
</div>
