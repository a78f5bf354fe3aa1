/* The colours and sizes are those of src/constants/theme.js. */
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: #f2f6ff;
  color: #1f2937;
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
header,
main,
footer {
  padding: 12px 16px;
}
@media (min-width: 592px) {
  header,
  main,
  footer {
    padding-left: calc(50% - 280px);
    padding-right: calc(50% - 280px);
  }
}
header {
  padding-bottom: 16px;
  border-radius: 0 0 20px 20px;
  background: #1e40af linear-gradient(#3b82f6, #1e40af);
  color: #fff;
  font-size: 0.875rem;
}
main {
  flex: 1;
}
main > * + *,
.card > * + *,
li + li {
  margin-top: 12px;
}
footer {
  border-top: 1px solid #e5e7eb;
  background: #fff;
  text-align: center;
}
footer a,
.photo {
  display: inline-block;
  min-height: 44px;
  padding: 11px 12px;
}
.photo {
  padding-left: 0;
}
h1 {
  font-size: 1.375rem;
}
h2 {
  color: #1e3a8a;
  font-size: 1rem;
}
h3,
strong,
.title {
  color: #111827;
  font-size: 1rem;
  font-weight: 700;
}
a {
  color: #1d4ed8;
  font-weight: 600;
}
.card {
  padding: 16px;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 2px 8px rgba(30, 64, 175, 0.06);
}
.text {
  white-space: pre-line;
}
.detail {
  color: #4b5563;
  font-size: 0.875rem;
}
.error {
  color: #b91c1c;
  font-size: 0.875rem;
}
.note {
  padding: 10px 12px;
  border-left: 3px solid #f59e0b;
  border-radius: 8px;
  background: #fffbeb;
}
.note a {
  display: inline-block;
}
.note.blue {
  border-color: #2563eb;
  background: #eff6ff;
  font-weight: 600;
}
.note.red {
  border-color: #b91c1c;
  background: #fee2e2;
}
.field label {
  display: block;
  margin-bottom: 4px;
  font-size: 0.875rem;
  font-weight: 600;
}
.field input,
textarea {
  display: block;
  width: 100%;
  min-height: 48px;
  padding: 12px;
  border: 1px solid #6b7280;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}
textarea {
  resize: vertical;
}
.field [aria-invalid] {
  border: 2px solid #b91c1c;
}
::placeholder {
  color: #6b7280;
}
#photos {
  padding: 6px;
  border-style: dashed;
  font-size: 0.875rem;
}
::file-selector-button {
  margin-right: 8px;
  padding: 10px 12px;
  border: 0;
  border-radius: 8px;
  background: #dbeafe;
  color: #1d4ed8;
  font: inherit;
  font-weight: 600;
}
#previews button {
  margin: 8px 8px 0 0;
  padding: 0;
  border: 0;
  background: none;
  color: #1d4ed8;
  font: inherit;
  font-size: 0.875rem;
}
#previews img {
  display: block;
  width: 72px;
  height: 72px;
  border-radius: 8px;
  object-fit: cover;
}
.button {
  display: block;
  width: 100%;
  min-height: 48px;
  padding: 12px;
  border: 1px solid #e5e7eb;
  border-radius: 24px;
  background: #f9fafb;
  color: #1f2937;
  font: inherit;
  font-weight: 700;
  text-decoration: none;
}
.button.primary {
  border-color: #2563eb;
  background: #2563eb;
  color: #fff;
}
.button:active,
.button:disabled {
  opacity: 0.6;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  padding: 0;
}
.scores {
  display: flex;
  margin: 8px -3px;
}
.scores label {
  flex: 1;
  margin: 0 3px;
  padding: 8px 0 4px;
  border: 1px solid #d1d5db;
  border-radius: 12px;
  font-weight: 700;
  text-align: center;
}
.scores input {
  display: block;
  width: 24px;
  height: 24px;
  margin: 0 auto 2px;
  accent-color: #2563eb;
}
ol {
  padding: 0;
  list-style: none;
}
li {
  position: relative;
  padding-left: 32px;
}
li::before,
li::after {
  content: '';
  position: absolute;
  box-sizing: border-box;
}
li::before {
  top: 10px;
  left: 0;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: #047857;
}
li::after {
  top: 13px;
  left: 7px;
  width: 6px;
  height: 11px;
  border: solid #fff;
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
}
li.pending::before {
  border: 1px solid #6b7280;
  background: #fff;
}
li.waiting::before {
  background: #92400e;
}
li.declined::before,
li.cancelled::before {
  background: #4b5563;
}
li.waiting::after,
li.declined::after,
li.cancelled::after {
  top: 19px;
  left: 5px;
  width: 10px;
  height: 2px;
  transform: none;
}
