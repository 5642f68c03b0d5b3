<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Clip</title>
    <link rel="stylesheet" href="/player-assets/player.css" />
  </head>
  <body>
    <!-- The empty poster replaces the gray play button of Android's web view. -->
    <video
      data-clip-url="clip.mp4"
      poster="data:,"
      autoplay
      muted
      playsinline
      disableremoteplayback
    ></video>

    <script src="/player-assets/player.js"></script>
  </body>
</html>
