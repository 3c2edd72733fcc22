:root {
  color-scheme: light dark;
}

body {
  display: flex;
  gap: 32px;
  align-items: center;
  justify-content: center;
  height: 100dvh;
  overflow: hidden;
  color: rgb(var(--foreground));
  background: rgb(var(--border));
  -webkit-font-smoothing: antialiased;
}

/* Stand-ins for the phone's system fonts. */
body,
body * {
  font-family: 'Inter Variable', 'Apple Color Emoji', 'Noto Color Emoji', sans-serif !important;
}

#phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
  background: rgb(var(--background));
}

/* A phone draws no focus ring around a text field and no scroll bars. */
#phone * {
  scrollbar-width: none;
}

#phone :is(input, textarea) {
  outline: none;
}

/* A phone's multiline field grows with its text. */
#phone textarea {
  field-sizing: content;
}

#panel {
  display: none;
}

@media (min-width: 720px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    padding-top: 12px;
    border-radius: 40px;
    box-shadow: 0 24px 60px rgb(0 0 0 / 20%);
  }

  #panel {
    display: grid;
    gap: 8px;
    width: 220px;
    max-height: 100dvh;
    overflow-y: auto;
    font-size: 13px;
  }
}

#panel h2 {
  margin-top: 8px;
  font-weight: 700;
}

#panel :is(button, select, input) {
  width: 100%;
  padding: 8px 12px;
  text-align: left;
  background: rgb(var(--card));
  border-radius: 10px;
}
