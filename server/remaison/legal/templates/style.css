body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 24px 20px 48px;
  background: #fafaf7;
  color: #15201c;
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.6;
  overflow-wrap: anywhere;
}
a {
  color: #17574a;
  font-weight: 500;
  text-underline-offset: 3px;
}
.brand {
  margin: 0 0 16px;
  color: #17574a;
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.03em;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
nav a {
  padding: 11px 14px;
  border-radius: 999px;
  background: #eff2ee;
  color: inherit;
  font-size: 0.875rem;
  text-decoration: none;
}
nav a[aria-current='page'] {
  background: #17574a;
  color: #fff;
}
h1,
h2 {
  font-weight: 600;
  line-height: 1.2;
  letter-spacing: -0.025em;
}
h1 {
  margin: 36px 0 6px;
  font-size: 2rem;
}
h2 {
  margin: 36px 0 10px;
  font-size: 1.2rem;
}
p,
ul,
ol,
dl {
  margin: 0 0 14px;
}
ul,
ol {
  padding-left: 22px;
}
li + li {
  margin-top: 8px;
}
li::marker {
  color: #17574a;
  font-weight: 600;
}
strong,
dt {
  font-weight: 600;
}
dd {
  margin: 0 0 14px;
  color: #5c6964;
}
.updated,
footer {
  color: #5c6964;
  font-size: 0.875rem;
}
.summary {
  margin-top: 24px;
  padding: 20px 20px 6px;
  border: 1px solid #e2e7e2;
  border-radius: 22px;
  background: #fff;
}
footer {
  margin-top: 44px;
  padding-top: 20px;
  border-top: 1px solid #e2e7e2;
}
