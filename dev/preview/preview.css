@font-face {
  font-family: NotoSans-Regular;
  src: url('../../assets/fonts/NotoSans-Regular.ttf');
}
@font-face {
  font-family: NotoSans-SemiBold;
  src: url('../../assets/fonts/NotoSans-SemiBold.ttf');
}
@font-face {
  font-family: NotoSans-Bold;
  src: url('../../assets/fonts/NotoSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}
* {
  scrollbar-width: none;
}

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #dfe5e1;
  color: #0f1a13;
  font:
    15px/1.5 NotoSans-Regular,
    sans-serif;
}
.desktop > * {
  height: min(844px, 100vh - 48px);
}
.phone {
  flex: none;
  width: 390px;
  border: 8px solid #0f1a13;
  border-radius: 52px;
}
.panel {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 360px;
}
.panel h2 {
  margin: 8px 0 0;
  font: 17px NotoSans-Bold;
}
.panel ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
.panel iframe {
  flex: 1;
  margin-top: 8px;
  border: 0;
  border-radius: 20px;
}
