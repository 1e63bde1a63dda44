body {
  margin: 0;
  background: #e9f0f6;
  color: #0f1e2b;
  font:
    14px/1.4 Roboto,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 16px;
}

iframe {
  position: sticky;
  top: 16px;
  max-height: calc(100vh - 48px);
  border: 8px solid #0f1e2b;
  border-radius: 28px;
  background: #0870b4;
}

aside {
  flex: 1 1 300px;
  max-width: 700px;
  columns: 300px;
}

section {
  display: grid;
  gap: 8px;
  margin-bottom: 14px;
  padding: 14px;
  border-radius: 10px;
  background: white;
  break-inside: avoid;
}

h2,
p,
ul {
  margin: 0;
  padding: 0;
  font-size: inherit;
}

h2 {
  color: #0768a8;
}

p {
  color: #506475;
}

ul {
  max-height: 160px;
  overflow: auto;
}

li {
  padding: 4px 0;
  border-top: 1px solid #dce6ee;
  list-style: none;
  overflow-wrap: anywhere;
}

label,
.buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

button,
select {
  min-height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 6px;
  background: #e1f0fa;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

select {
  width: 60%;
  margin-left: auto;
}

@media (max-width: 780px) {
  main {
    padding: 0;
  }

  iframe {
    position: static;
    max-width: 100vw;
    max-height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
