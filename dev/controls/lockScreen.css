.lock-screen {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  box-sizing: border-box;
  width: 100%;
  padding: 16px 8px 10px;
  border-radius: 22px;
  background:
    radial-gradient(120% 70% at 10% 0%, #8f1420, transparent), linear-gradient(160deg, #4a1d3f, #1c2547);
  text-align: center;
}
.lock-screen header {
  color: #ffffffd9;
  font: 13px 'Inter-SemiBold';
}
.lock-screen time {
  display: block;
  font-size: 54px;
  line-height: 1.1;
  letter-spacing: -2px;
}
.lock-screen > p {
  color: #ffffffb3;
}
.panel .lock-screen .activity {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto minmax(0, 1fr);
  align-items: center;
  gap: 10px 6px;
  padding: 14px 12px;
  border-radius: 18px;
  font: 12px 'Inter-SemiBold';
}
.activity .team {
  display: grid;
  justify-items: center;
  gap: 4px;
}
.activity .score {
  font: 38px/1.1 'BarlowCondensed-Bold';
}
.activity .muted {
  color: #9a9a9a;
}
.activity .live {
  color: #10b981;
}
.activity .situation {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 6px;
}
.activity .possession {
  opacity: 0.7;
}
.activity .broadcast {
  margin-left: auto;
  padding: 2px 8px;
  border-radius: 10px;
  background: #1f1f1f;
}
.panel .lock-screen .notification {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 12px;
  border-radius: 18px;
  background: #ffffff29;
  font: 13px/1.35 'Inter-Regular';
  text-align: left;
}
.notification strong {
  display: block;
  font-family: 'Inter-SemiBold';
}
.notification .app-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 9px;
  background: #fff;
}
.gateway-calls {
  width: 100%;
}
.gateway-calls pre {
  overflow-x: auto;
  margin: 6px 0 0;
  font-size: 11px;
}
