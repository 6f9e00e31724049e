.stick {
  flex: none;
  margin: 0;
  text-align: center;
}
.stick-case {
  display: flex;
  align-items: center;
  margin-bottom: 24px;
}
.stick-screen {
  display: flex;
  margin: 16px 16px 0;
  background: #94a3b8;
  outline: 16px solid #334155;
  border-radius: 6px;
  overflow: hidden;
  cursor: pointer;
  user-select: none;
}
.stick-screen[data-locked='true'] svg {
  filter: brightness(0.8);
}
.stick button {
  padding: 16px 4px;
  border: 0;
  border-radius: 0 8px 8px 0;
  background: #b91c1c;
  color: #ffffff;
  writing-mode: vertical-rl;
}
@media (max-width: 760px) {
  .stick {
    display: none;
  }
}
