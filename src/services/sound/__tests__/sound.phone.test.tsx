let audio, sound;

const settle = () => jest.advanceTimersByTimeAsync(0);
const players = () => audio.createAudioPlayer.mock.results.map(({ value }) => value);

async function play(cue) {
  sound.playSound(cue);
  await settle();
}

beforeEach(() => {
  jest.resetModules();
  audio = jest.requireMock('expo-audio');
  sound = jest.requireActual('..');
});

test('importing it loads nothing', () => {
  expect(audio.createAudioPlayer).not.toHaveBeenCalled();
  expect(audio.setAudioModeAsync).not.toHaveBeenCalled();
});

test('preparing loads each sound once, in silence, and playing reuses it', async () => {
  sound.prepareSounds();
  sound.prepareSounds();
  await settle();
  players().forEach((player) => expect(player.play).not.toHaveBeenCalled());
  await play('right');
  expect(players()).toHaveLength(7);
  expect(players()[0].play).toHaveBeenCalledTimes(1);
});

test('it obeys the silent switch and mixes with other audio', () => {
  sound.prepareSounds();
  expect(audio.setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }],
  ]);
});

test('a sound asked for again is paused, rewound and played', async () => {
  await play('right');
  const calls = [];
  for (const [name, method] of Object.entries(players()[0])) {
    method.mockImplementation((...values) => calls.push([name, ...values]));
  }
  await play('right');
  expect(calls).toEqual([['pause'], ['seekTo', 0, 0, 0], ['play']]);
});

test('while off it loads and plays nothing, until it is switched on', async () => {
  sound.setSoundOn(false);
  sound.prepareSounds();
  await play('reward');
  expect(players()).toEqual([]);
  sound.setSoundOn(true);
  await play('reward');
  expect(players()[0].play).toHaveBeenCalledTimes(1);
});

test('switching off stops what is playing and what was about to', async () => {
  await play('finish');
  sound.playSound('reward');
  const [playing, waiting] = players();
  playing.pause.mockClear();
  sound.setSoundOn(false);
  await settle();
  expect(playing.pause).toHaveBeenCalledTimes(1);
  expect(waiting.play).not.toHaveBeenCalled();
});

test('it stays silent while the audio mode is refused, then recovers', async () => {
  audio.setAudioModeAsync.mockRejectedValueOnce(new Error('In a call'));
  await play('right');
  expect(players()[0].play).not.toHaveBeenCalled();
  await play('right');
  expect(players()[0].play).toHaveBeenCalledTimes(1);
});

test('a failure to load or play is passed over, and the next try works', async () => {
  const refuse = () => {
    throw new Error('No audio');
  };
  audio.createAudioPlayer.mockImplementationOnce(refuse);
  await play('tick');
  await play('tick');
  const player = players().at(-1);
  player.play.mockImplementationOnce(refuse);
  await play('tick');
  await play('tick');
  expect(player.play.mock.results.map(({ type }) => type)).toEqual(['return', 'throw', 'return']);
});
