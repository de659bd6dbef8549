<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="robots" content="noindex" />
    <title>Home Nursing</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/patient/page.css" />
    <script type="module" src="/patient/main.js"></script>
  </head>
  <body>
    <header>
      <div>
        <h1 id="title">Home Nursing</h1>
        <p id="nurse"></p>
        <p id="time"></p>
      </div>
      <button id="language" type="button" class="quiet"></button>
    </header>
    <main>
      <p id="notice" role="status"></p>
      <section id="call" aria-labelledby="call-status" hidden>
        <p id="call-status" role="alert"></p>
        <p id="call-length" role="timer"></p>
        <div class="buttons">
          <button id="decline" type="button" class="danger" data-word="decline"></button>
          <button id="answer" type="button" class="go" data-word="answer"></button>
          <button id="mute" type="button" class="quiet"></button>
          <button id="hang-up" type="button" class="danger" data-word="hangUp"></button>
          <button id="dismiss" type="button" class="quiet" data-word="dismiss"></button>
        </div>
        <audio id="voice" autoplay></audio>
      </section>
      <div id="messages" role="log" tabindex="0"></div>
      <form id="composer" hidden>
        <input id="picture" type="file" accept="image/jpeg,image/png" hidden />
        <button id="add-picture" type="button" class="quiet" data-word="addPicture"></button>
        <textarea id="text" rows="1"></textarea>
        <button type="submit" data-word="send"></button>
      </form>
    </main>
  </body>
</html>
