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
  --text-2xs: 11px;
  --text-xs: 12px;
  --text-sm: 14px;
  --text-base: 16px;
  --text-lg: 18px;
  --text-xl: 22px;
  --text-2xl: 28px;
  --text-3xl: 36px;
  --text-4xl: 56px;

  --font-display: "PixelifyBold";
  --font-code: "JetBrainsMono";
  --font-code-bold: "JetBrainsMonoBold";
}
