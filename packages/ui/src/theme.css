/* Colours come from `palettes.ts` at run time, through ThemeProvider. */
@theme inline {
  --color-*: initial;
  --color-ground: var(--ground);
  --color-card: var(--card);
  --color-raised: var(--raised);
  --color-ink: var(--ink);
  --color-muted: var(--muted);
  --color-line: var(--line);
  --color-live: var(--live);
  --color-live-tint: var(--liveTint);
  --color-action: var(--action);
  --color-action-ink: var(--actionInk);
  --color-action-tint: var(--actionTint);
  --color-alarm: var(--alarm);
  --color-caution: var(--caution);
  --color-stop: var(--stop);
  --color-night: var(--night);
  --color-paper: var(--paper);
  --color-scrim: var(--scrim);

  /* In px, because a rem is 14 px on phones and 16 px in browsers. */
  --spacing: 4px;
  --radius-sm: 4px;
  --radius-lg: 8px;
  --radius-xl: 12px;
  --radius-2xl: 16px;
  --radius-3xl: 24px;
  --text-*: initial;

  --font-display: "PixelifyBold";
  --font-code: "JetBrainsMono";
  --font-code-bold: "JetBrainsMonoBold";
}
