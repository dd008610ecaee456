:root {
  --background: #0d0e13;
  --surface: #171a22;
  --divider: rgb(255 255 255 / 8%);
  --foreground: #f3f2ef;
  --muted: #adb3c2;
  --accent: #f5b942;
  --on-accent: #1a1204;
  --serif: Newsreader, Georgia, serif;
  color-scheme: dark;
}
body {
  max-width: 640px;
  margin: auto;
  padding: 0 20px 48px;
  background: var(--background);
  color: var(--foreground);
  font:
    16px/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  position: sticky;
  top: 0;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 14px 0;
  background: var(--background);
}
a {
  color: inherit;
}
h1 {
  margin: 0;
  font: 600 30px/1.15 var(--serif);
}
small,
.metadata,
.note,
figcaption {
  color: var(--muted);
  font:
    14px/1.4 Inter,
    system-ui,
    sans-serif;
}
.wordmark {
  font: 600 28px var(--serif);
}
.wordmark span,
.overline,
.rank {
  color: var(--accent);
}
.button {
  padding: 10px 20px;
  border-radius: 22px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
  text-decoration: none;
}
.cover,
video,
figure > img {
  width: 100%;
  max-height: 75vh;
  border-radius: 20px;
  object-fit: contain;
}
.cover {
  aspect-ratio: 16 / 9;
  object-fit: cover;
}
.heading {
  display: flex;
  gap: 18px;
  align-items: center;
  margin-top: 16px;
}
.poster {
  width: 116px;
  aspect-ratio: 2 / 3;
  border-radius: 12px;
}
.avatar {
  width: 82px;
  aspect-ratio: 1;
  border-radius: 50%;
  object-fit: cover;
}
.overline {
  margin: 0 0 6px;
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.text {
  white-space: pre-wrap;
}
details {
  margin-top: 20px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
}
.entry {
  display: flex;
  gap: 14px;
  align-items: center;
  padding: 12px 0;
  border-top: 1px solid var(--divider);
  text-decoration: none;
}
.entry img {
  width: 52px;
  aspect-ratio: 2 / 3;
  border-radius: 7px;
}
.rank {
  flex: none;
  min-width: 26px;
  font-size: 20px;
  font-weight: 800;
  text-align: center;
}
.note {
  display: block;
}
article {
  font: 19px/28px var(--serif);
}
article .entry {
  padding: 12px;
  border: 0;
  border-radius: 16px;
  background: var(--surface);
}
figure {
  margin: 24px 0;
}
figcaption {
  text-align: center;
}
blockquote {
  margin: 24px 0;
  padding-left: 16px;
  border-left: 3px solid var(--accent);
  font-style: italic;
}
hr {
  margin: 32px 0;
  border: 0;
  border-top: 1px solid var(--divider);
}
[data-spoiler]:not(:focus-within) {
  border-radius: 4px;
  background: var(--divider);
  color: transparent;
  cursor: pointer;
}
[data-spoiler]:not(:focus-within) a {
  pointer-events: none;
}
footer {
  margin-top: 32px;
  padding-top: 16px;
  border-top: 1px solid var(--divider);
}
