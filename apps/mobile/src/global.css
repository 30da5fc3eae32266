@import "tailwindcss/theme.css" layer(theme);
@import "tailwindcss/preflight.css" layer(base);
@import "tailwindcss/utilities.css" source(none);
@import "nativewind/theme";
@import "@stagecue/ui/theme.css";
@source "./";
@source "../../../packages/ui/src";
