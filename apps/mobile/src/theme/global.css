@tailwind base;
@tailwind components;
@tailwind utilities;

/* Manrope would draw "->" as an arrow and "<3" as a heart. People's text shows as they typed it. */
@media screen {
  * {
    font-variant-ligatures: none !important;
  }

  /* Tailwind's own grey is too faint to read. */
  input::placeholder,
  textarea::placeholder {
    color: var(--muted);
  }
}
