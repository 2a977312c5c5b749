rules_version = '2';

// A client writes only its own documents, and only the fields listed here. All else, and every
// collection not named here, is the server's. docs/data-and-rules.md has the table.
service cloud.firestore {
  match /databases/{database}/documents {
    function isMe(id) {
      return request.auth != null && request.auth.uid == id;
    }

    function at(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    // A deleted pupil's token works for up to an hour.
    function isLivingPupil(id) {
      return isMe(id) && exists(at('pupils', id));
    }

    // A sign-in that an adult issued lasts until the pupil parts from that adult. After that it can
    // only send games. `grantHolds` in src/core/contract is the same.
    function signInHolds(pupil) {
      let terms = pupil.get('terms', {});
      let grant = request.auth.token.get('grant', {'by': 'child'});
      return grant.by == 'child'
        ? (!('ownBefore' in terms)
          || grant.get('since', request.auth.token.auth_time) < terms.ownBefore)
        : grant.term == terms.get(grant.by, 0);
    }

    function isPupil(id) {
      return isMe(id) && signInHolds(get(at('pupils', id)).data);
    }

    function isAdultOf(pupil) {
      return isMe(pupil.guardianId) || isMe(pupil.teacherId);
    }

    function isPupilOrTheirAdult(id) {
      return request.auth != null && (isPupil(id) || isAdultOf(get(at('pupils', id)).data));
    }

    // From the pupil's document, because a claim in a token would outlive removal from the class.
    function isInClass(classId) {
      return request.auth != null && classId != null
        && get(at('pupils', request.auth.uid)).data.classId == classId
        && isPupil(request.auth.uid);
    }

    function changed() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}');
    }

    // A pattern counts characters as the app does, where size() would count an emoji twice.
    function isLine(value, longest) {
      return value is string && value.matches('.{1,' + string(longest) + '}') && value.trim() != '';
    }

    function isWhole(value, least, most) {
      return value is int && value >= least && value <= most;
    }

    function isSpan(value, most) {
      return value is number && value >= 0 && value <= most;
    }

    // Any moment that a device's clock can show, right or wrong: the years 1900 to 9999.
    function isTime(value) {
      return isWhole(value, -2208988800000, 253402300799999);
    }

    function dayPattern() {
      return '[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])';
    }

    function isDay(value) {
      return value is string && value.matches(dayPattern());
    }

    // The ids of src/core/skills/catalogue.ts. A test keeps the two alike.
    function skillIds() {
      return [
        'add-to-5', 'sub-from-5', 'add-to-10', 'make-10', 'sub-from-10', 'doubles', 'add-past-10',
        'add-teens', 'sub-teens', 'make-20', 'sub-past-10', 'add-teens-regroup', 'times-2',
        'divide-2', 'add-ones', 'sub-ones', 'times-5', 'divide-5', 'add-ones-regroup',
        'sub-ones-regroup', 'times-3', 'divide-3', 'add-tens', 'sub-tens', 'times-4', 'divide-4',
        'add-tens-regroup', 'sub-tens-regroup', 'make-100', 'times-10', 'divide-10', 'add-hundreds',
        'sub-hundreds', 'times-8', 'divide-8', 'times-6', 'divide-6', 'add-hundreds-regroup',
        'sub-hundreds-regroup', 'times-9', 'divide-9', 'times-7', 'divide-7', 'times-11',
        'divide-11', 'times-12', 'divide-12', 'add-round', 'sub-round', 'add-round-regroup',
        'sub-round-regroup', 'times-teens', 'divide-teens', 'times-big', 'divide-big', 'add-big',
        'sub-big', 'add-big-regroup', 'sub-big-regroup', 'times-toughest', 'divide-toughest'
      ];
    }

    function isFocus(ids) {
      return ids is list && isWhole(ids.size(), 1, 30)
        && ids.hasOnly(skillIds()) && ids.toSet().size() == ids.size();
    }

    function hasTopic(data) {
      return data.operation in ['add', 'sub', 'mul', 'div', 'mixed'] && isWhole(data.level, 1, 6)
        && (!('skills' in data) || isFocus(data.skills));
    }

    function isAvatar(value) {
      return value in [
        'fox', 'panda', 'unicorn', 'koala', 'lion', 'owl', 'penguin', 'octopus',
        'turtle', 'tiger', 'rabbit', 'cat', 'dog', 'monkey', 'bear', 'pig',
        'hamster', 'chick', 'whale', 'butterfly', 'ladybird', 'dinosaur', 'dragon', 'robot'
      ];
    }

    match /adults/{adultId} {
      allow get: if isMe(adultId);
    }

    match /classes/{classId} {
      allow read: if isMe(resource.data.ownerId);
      allow update: if isMe(resource.data.ownerId)
        && changed().hasOnly(['name'])
        && isLine(request.resource.data.name, 40);
    }

    match /pupils/{pupilId} {
      function isOutfit(value) {
        return value in [
          null, 'party', 'cap', 'shades', 'sunhat', 'specs', 'bow',
          'tophat', 'goggles', 'wizard', 'pirate', 'graduate', 'crown'
        ];
      }

      // A missing document can be read, which is how a listener hears of a deletion.
      allow get: if isMe(pupilId) && (resource == null || signInHolds(resource.data));
      allow read: if isAdultOf(resource.data);
      allow update: if isMe(pupilId) && signInHolds(resource.data)
        && changed().hasOnly(['avatarId', 'outfitId', 'startSkill'])
        && isAvatar(request.resource.data.avatarId)
        && isOutfit(request.resource.data.get('outfitId', null))
        && request.resource.data.get('startSkill', null) in skillIds().concat([null]);
    }

    match /lobby/{pupilId} {
      function isShowing(entry) {
        return entry.keys().hasOnly(['classId', 'nickname', 'avatarId', 'seenAt'])
          && isInClass(entry.classId)
          && entry.nickname == get(at('pupils', pupilId)).data.nickname
          && isAvatar(entry.avatarId)
          && entry.seenAt == request.time;
      }

      allow read: if isInClass(resource.data.classId);
      allow create, update: if isMe(pupilId) && isShowing(request.resource.data);
      allow delete: if isPupil(pupilId);
    }

    match /summaries/{pupilId} {
      allow get: if isPupilOrTheirAdult(pupilId);
    }

    match /games/{gameId} {
      function linePattern() {
        return '[0-9]{1,4} ((add|sub|mul) [0-9]{1,4}|div [1-9][0-9]{0,3}) (-|[0-9]{1,4}) '
          + '([0-2]?[0-9]{1,6}|3[0-5][0-9]{5}|3600000) ' + dayPattern() + '( gap)?( helped)?'
          + '( after ' + dayPattern() + ')?';
      }

      // Rules have no loops, so one pattern checks every answer's line.
      function hasLines(game) {
        return game.lines is list && game.lines.size() == game.answered && (game.answered == 0
          || (game.lines.join(';').matches(linePattern() + '(;' + linePattern() + ')*')
            && game.lines.join(';').split(';') == game.lines));
      }

      function isGame(game) {
        return game.keys().hasOnly([
            'pupilId', 'type', 'format', 'operation', 'level', 'skills', 'taskId', 'taskTitle',
            'challengeId', 'status', 'questionCount', 'answered', 'correct', 'longestStreak',
            'durationMs', 'startedAt', 'finishedAt', 'day', 'v', 'lines'
          ])
          && (!game.keys().hasAny(['v', 'lines']) || (game.v == 2 && hasLines(game)))
          && game.type in ['practice', 'task', 'challenge']
          && game.format in ['set', 'free', 'review', 'hop']
          && hasTopic(game)
          && (game.type == 'task'
            ? isId(game.taskId) && isLine(game.taskTitle, 60)
            : game.taskId == null && game.taskTitle == null)
          && (game.type == 'challenge' ? isId(game.challengeId) : game.challengeId == null)
          && game.status in ['finished', 'abandoned']
          && isWhole(game.questionCount, 0, 400)
          && isWhole(game.answered, 0, game.questionCount)
          && isWhole(game.correct, 0, game.answered)
          && isWhole(game.longestStreak, 0, game.correct)
          && isSpan(game.durationMs, 400 * 3600000)
          && isTime(game.startedAt)
          && isTime(game.finishedAt)
          && isDay(game.day);
      }

      allow read: if isPupilOrTheirAdult(resource.data.pupilId);
      allow create: if isId(gameId)
        && isGame(request.resource.data)
        && isLivingPupil(request.resource.data.pupilId);

      match /answers/{answerId} {
        function isAnswerOf(answer, game) {
          return answer.keys().hasOnly([
              'pupilId', 'gameId', 'index', 'a', 'op', 'b', 'expected', 'given', 'correct', 'ms'
            ])
            && !('v' in game)
            && answer.pupilId == game.pupilId
            && answer.gameId == gameId
            && isWhole(answer.index, 0, game.answered - 1)
            && answerId == string(answer.index)
            && answer.op in ['add', 'sub', 'mul', 'div']
            && isWhole(answer.a, 0, 9999)
            && isWhole(answer.b, answer.op == 'div' ? 1 : 0, 9999)
            && isWhole(answer.expected, 0, 9999)
            && (answer.given == null || isWhole(answer.given, 0, 9999))
            && answer.correct is bool
            && isSpan(answer.ms, 3600000);
        }

        allow read: if isPupilOrTheirAdult(get(at('games', gameId)).data.pupilId);
        // Only in the batch that creates a format 1 game, whose own rule checks that the pupil
        // exists. The server writes the answers of later formats.
        allow create: if isMe(request.resource.data.pupilId)
          && !exists(at('games', gameId))
          && isAnswerOf(request.resource.data, getAfter(at('games', gameId)).data);
      }
    }

    match /pupilBadges/{badgeId} {
      allow read: if isPupilOrTheirAdult(resource.data.pupilId);
    }

    match /tasks/{taskId} {
      function isSelection(ids) {
        return ids is list && isWhole(ids.size(), 1, 60)
          && ids.join(' ').matches('[A-Za-z0-9_ -]+') && ids.join(' ').size() <= 60 * 65
          && ids.join(' ').split(' ') == ids;
      }

      function isTask(task) {
        return task.keys().hasOnly([
            'ownerId', 'classId', 'createdAt', 'title', 'operation', 'level', 'skills',
            'questionCount', 'dueDate', 'dueAt', 'assignees', 'locked'
          ])
          && isLine(task.title, 60)
          && hasTopic(task)
          && isWhole(task.questionCount, 5, 50)
          && isDay(task.dueDate)
          && isTime(task.dueAt)
          && isTime(task.createdAt)
          && (task.assignees == 'all' || isSelection(task.assignees));
      }

      function isForMyClass(task) {
        return isMe(task.ownerId) && isId(task.classId)
          && isMe(get(at('classes', task.classId)).data.ownerId);
      }

      allow read: if isMe(resource.data.ownerId) || isInClass(resource.data.classId);
      allow create: if isId(taskId)
        && !('locked' in request.resource.data)
        && isTask(request.resource.data)
        && isForMyClass(request.resource.data);
      allow update: if isMe(resource.data.ownerId)
        && !changed().hasAny(['ownerId', 'classId', 'createdAt', 'locked'])
        && !('locked' in resource.data
          && changed().hasAny(['operation', 'level', 'skills', 'questionCount']))
        && isTask(request.resource.data);
      allow delete: if isMe(resource.data.ownerId);
    }

    match /taskProgress/{progressId} {
      allow read: if isMe(resource.data.teacherId) || isPupilOrTheirAdult(resource.data.pupilId);
    }

    match /linkRequests/{linkId} {
      allow read: if isMe(resource.data.parentId) || isMe(resource.data.teacherId);
    }

    match /challenges/{challengeId} {
      function isPlayer(challenge) {
        return request.auth != null && request.auth.uid in challenge.players
          && isPupil(request.auth.uid);
      }

      // For the opponent and the result in a Pupil report.
      function isForAdultOf(pupilId) {
        return request.auth != null && isAdultOf(get(at('pupils', pupilId)).data);
      }

      allow read: if isPlayer(resource.data);
      allow get: if resource.data.state in ['finished', 'cancelled']
        && (isForAdultOf(resource.data.players[0]) || isForAdultOf(resource.data.players[1]));

      match /progress/{pupilId} {
        // Counts are totals, not increments, so a write can be repeated or skipped.
        function isStep(before, after) {
          return isWhole(after.answered, before.answered, 10)
            && isWhole(after.correct, before.correct, before.correct + after.answered - before.answered)
            && before.tookMs == null
            && (after.tookMs == null ? after.answered < 10
              : isWhole(after.tookMs, after.answered == 10 ? 0 : 120000, 120000));
        }

        // Every write leaves its time for good, so no absence can be hidden afterwards.
        function addsBeat(before, after) {
          return after.diff(before).addedKeys().size() == 1
            && after.diff(before).affectedKeys().size() == 1
            && request.time in after.values() && !(request.time in before.values())
            && after.keys().join('').size() <= 6000;
        }

        allow read: if isPlayer(get(at('challenges', challengeId)).data);
        allow update: if changed().hasOnly(['answered', 'correct', 'tookMs', 'beats'])
          && addsBeat(resource.data.beats, request.resource.data.beats)
          && isStep(resource.data, request.resource.data)
          && isLivingPupil(pupilId) && isPupil(pupilId)
          && request.time.toMillis() <= resource.data.closesAt;
      }
    }
  }
}
