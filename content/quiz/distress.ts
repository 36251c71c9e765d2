// The Distress Tolerance questions of the daily quiz.
import type { QuizQuestion } from '@/types/quiz';

export const distressQuestions: QuizQuestion[] = [
  {
    id: 'family-group-chat',
    module: 'distress',
    skillId: 'stop',
    scenario:
      "Leila's sister posts an unkind remark about her in the family chat. Leila's face is burning and her thumbs are already typing. Using STOP, what comes first?",
    options: [
      'Deciding what outcome she wants',
      'Rereading the reply and softening its tone',
      'Keeping her hands still for a moment',
      'Thinking about what her sister meant',
    ],
    correctIndex: 2,
    explanation:
      'STOP begins with holding still, so that the urge does not become an action. Weighing up meanings and goals comes later, after a step back. A reply edited in the heat tends to keep its sting.',
  },
  {
    id: 'teenager-home-late',
    module: 'distress',
    skillId: 'stop',
    scenario:
      "Denise's son comes home safe, two hours late. Furious, she pauses, breathes and sees that she has been frightened and that both of them are exhausted. How might she proceed mindfully?",
    options: [
      "Settle his punishment now, while it's fresh for them both",
      'Let the matter go, now that she has calmed herself down',
      "Stay quiet until he works out what's wrong",
      'Say she was scared, and fix a time to talk tomorrow',
    ],
    correctIndex: 3,
    explanation:
      'Proceeding mindfully means choosing what will make things better, given all that you have observed. STOP does not ask Denise to drop the issue. It lets her pick a moment when her son can hear her.',
  },
  {
    id: 'missed-flight',
    module: 'distress',
    skillId: 'radical-acceptance',
    scenario:
      'Andre reaches the gate just after his flight has left. An hour later he is still pacing and repeating, "This should not be happening." Which thought shows radical acceptance?',
    options: [
      '"I don\'t like it one bit, but the plane has gone."',
      '"It\'s only a flight, so it doesn\'t matter."',
      '"Perhaps it\'s all for the best somehow."',
      '"It\'s my own fault, and I deserve this."',
    ],
    correctIndex: 0,
    explanation:
      'Radical acceptance is fully acknowledging a fact, with no need to like it. Silver linings and "it doesn\'t matter" slide around the disappointment, and blame is another way of fighting what happened.',
  },
  {
    id: 'new-diabetes-diagnosis',
    module: 'distress',
    skillId: 'radical-acceptance',
    scenario:
      "Parveen has been told that she has diabetes. She leaves the clinic's letters unopened, because accepting it would feel like giving in. What would acceptance really mean?",
    options: [
      "Admitting it's true, so she can decide what to do",
      'Reaching a point where it no longer upsets her',
      'Staying positive and not letting herself dwell on it',
      'Making peace with the idea that nothing can be done',
    ],
    correctIndex: 0,
    explanation:
      'Acceptance is where change starts, since you cannot look after a condition while denying that it exists. It is different from resignation, and sadness often comes with it.',
  },
  {
    id: 'friend-who-feels-unsafe',
    module: 'distress',
    skillId: 'radical-acceptance',
    scenario:
      'Jo\'s friend is being threatened by a partner, and says that she is "trying to radically accept it". What could Jo say that is true to the skill?',
    options: [
      '"It means letting go of the wish for things at home to change."',
      '"It starts with understanding the pain that lies behind those threats."',
      '"It takes time, so be patient with yourself when you feel afraid."',
      '"It means seeing that this is real, and getting help to be safe."',
    ],
    correctIndex: 3,
    explanation:
      'Accepting a fact never means approving of it or staying in danger. Her fear is a signal to act on, not something to sit out. A domestic abuse service can help her plan safely, and emergency services are there if the danger is immediate.',
  },
  {
    id: 'too-flooded-to-think',
    module: 'distress',
    skillId: 'tip-temperature',
    scenario:
      'After an argument on the phone, Sam is so worked up that he cannot follow a sentence. He is sober, in good health and on no medicines. What is most likely to bring the intensity down quickly?',
    options: [
      'Going over it all aloud to get it out of his system',
      'Writing down the evidence for and against his view',
      'Holding a cold, wet cloth over his eyes and cheeks',
      "Ringing back to clear the air while it's fresh",
    ],
    correctIndex: 2,
    explanation:
      'Cold on the face, never enough to hurt, can slow the heart and takes no clear thinking. Anyone with a heart condition, an eating disorder or medicine that affects heart rate should ask a doctor first. Weighing evidence works better afterwards, and venting often winds the body up further.',
  },
  {
    id: 'cold-water-and-heart-tablets',
    module: 'distress',
    skillId: 'tip-temperature',
    scenario:
      'Moira takes tablets for a heart rhythm problem. Someone in her skills group swears by cold water on the face for overwhelming moments. What is her wisest course?',
    options: [
      'Swap it for a burst of hard exercise',
      'Use other skills until she has asked her doctor',
      'Try it for a few seconds and listen to her body',
      'Do it only when someone else is at home with her',
    ],
    correctIndex: 1,
    explanation:
      'Cold water slows the heart, so a heart condition, an eating disorder or medicine that affects heart rate means asking a doctor first. A short try or some company does not remove that risk, and hard exercise needs the same check.',
  },
  {
    id: 'buzzing-after-a-shift',
    module: 'distress',
    skillId: 'tip-intense-exercise',
    scenario:
      'Nico gets home from a shift of rude customers, buzzing with angry energy. He is fit and well, and wants to use the exercise part of TIP. Which plan matches it?',
    options: [
      'Hitting a cushion while picturing the customers',
      'Some slow, gentle stretches on the floor',
      'A long run, until he has nothing left in him',
      'Ten minutes or so of fast walking or dancing',
    ],
    correctIndex: 3,
    explanation:
      "A short, brisk burst can use up the body's readiness for action, within what it can safely do. Exhaustion is not the aim, and acting out the anger on a cushion tends to rehearse it. Anyone with a heart problem, an eating disorder or a compulsion to exercise should choose another skill.",
  },
  {
    id: 'outside-the-interview-room',
    module: 'distress',
    skillId: 'tip-paced-breathing',
    scenario:
      'Waiting to be called into an interview, Esi feels her heart pounding. She tries paced breathing. Which rhythm is most likely to settle her body?',
    options: [
      'In as deeply as she can, out fast',
      'In for two, out for two',
      'In for four, out for six',
      'In for six, out for three',
    ],
    correctIndex: 2,
    explanation:
      'The heart slows a little on each out-breath, so the skill is to breathe slowly and make that part longer. Big or quick in-breaths can leave you light-headed and more on edge.',
  },
  {
    id: 'count-that-is-too-long',
    module: 'distress',
    skillId: 'tip-paced-breathing',
    scenario:
      'On a crowded train, Viktor tries breathing in for five and out for eight. He keeps running out of air and is getting more tense. What might he change?',
    options: [
      'Shorten both counts, keeping the exhale the longer one',
      'Add a long hold at the top of each breath',
      'Turn it round, so that he takes in more air',
      'Keep to the count until his body gets used to it',
    ],
    correctIndex: 0,
    explanation:
      'The exact numbers matter less than an easy pace with a longer out-breath. Straining to hit a count works against the calming effect. In for three and out for four is a fine place to start.',
  },
  {
    id: 'shoulders-up-on-hold',
    module: 'distress',
    skillId: 'tip-paired-muscle-relaxation',
    scenario:
      "After forty minutes on hold to the bank, Gloria's shoulders are up by her ears. She tries paired muscle relaxation. How does it go?",
    options: [
      'Let go while breathing in, tense while breathing out',
      'Keep quite still and picture the tightness melting away',
      'Squeeze as hard as she can, and hold it for a minute',
      'Tense while breathing in, let go while breathing out',
    ],
    correctIndex: 3,
    explanation:
      'The skill pairs release with the out-breath, often with a silent word such as "relax", until the body links them. The tensing is brief and never painful, and any sore or injured area is left out.',
  },
  {
    id: 'urge-to-text-an-ex',
    module: 'distress',
    skillId: 'pros-and-cons',
    scenario:
      'Most weekends, Hugo gets a strong urge to message his ex, and regrets it afterwards. He sits down to do pros and cons. What should go on the page?',
    options: [
      "Only the downsides of sending, so he isn't tempted",
      'The gains and costs of both sending and holding back',
      'The good and bad points of the whole relationship',
      'The reasons that his friends have given him for moving on',
    ],
    correctIndex: 1,
    explanation:
      'Pros and cons compares acting on an urge with resisting it, in the short and the long term. Leaving out what the urge offers, such as a moment of hope, makes a list that Hugo will not believe when it counts.',
  },
  {
    id: 'late-night-shopping-basket',
    module: 'distress',
    skillId: 'pros-and-cons',
    scenario:
      'When she is low, Tamsin fills online baskets late at night and spends money that she needs for rent. When is the best time to write her pros and cons?',
    options: [
      'Once she has the habit under control',
      'At the checkout, when the urge is most real',
      'On a calm day, to reread when tempted',
      'Just after spending, while the guilt is strong',
    ],
    correctIndex: 2,
    explanation:
      'It is hard to think of long-term costs in the middle of an urge. A list made in a steady moment and kept close lets Tamsin borrow her own clear thinking. One written in fresh guilt easily turns into a telling-off.',
  },
  {
    id: 'weekend-before-scan-results',
    module: 'distress',
    skillId: 'accepts',
    scenario:
      "It is Saturday, and Joyce's scan results will not come until Tuesday. There is nothing more that she can do, and the worry is becoming unbearable. Which is a skilful way through the afternoon?",
    options: [
      'Replaying the appointment for clues',
      'Reading up on each possible result',
      'Helping a neighbour to paint his fence',
      "Asking her family whether they think it's fine",
    ],
    correctIndex: 2,
    explanation:
      'When a problem cannot be solved yet, distraction is a skill, and contributing is one of the Cs in ACCEPTS. Searching, replaying and seeking reassurance feel useful, but they keep her attention on the fear.',
  },
  {
    id: 'three-weeks-of-box-sets',
    module: 'distress',
    skillId: 'accepts',
    scenario:
      'Watching TV got Ravi through the evening when a letter about unpaid rent arrived. Three weeks on, he is calmer, but still switches it on whenever he remembers the letter. What does he need now?',
    options: [
      'To put the letter on an imaginary shelf for now',
      'To take a first step on the debt, such as ringing for advice',
      'To add something soothing, such as a warm bath',
      'To vary his distractions so that they keep on working',
    ],
    correctIndex: 1,
    explanation:
      'ACCEPTS is for getting through a peak, after which you come back to the problem. Once the peak has passed, more distracting or soothing becomes avoidance, and the debt goes on growing.',
  },
  {
    id: 'playlist-after-a-break-up',
    module: 'distress',
    skillId: 'accepts',
    scenario:
      'Overwhelmed after a break-up, Niamh has to get through an hour before her friend arrives. She picks the E in ACCEPTS, for Emotions. What does she put on?',
    options: [
      'A comedy that reliably makes her laugh',
      'A talk on why couples split up',
      'Sad songs that match just how she feels',
      'A video of their happiest trip together',
    ],
    correctIndex: 0,
    explanation:
      'This part of ACCEPTS distracts by stirring a different emotion from the one that is flooding you. Songs that match the mood have their place, but just now they would feed it.',
  },
  {
    id: 'first-night-in-halls',
    module: 'distress',
    skillId: 'self-soothe',
    scenario:
      'On his first night away at university, Jun is homesick and raw. Which of these is self-soothing, as DBT uses the term?',
    options: [
      'Planning which societies he might like to join',
      'Wrapping up in a soft blanket with jasmine tea',
      'Telling himself that everyone feels like this at first',
      'Doing number puzzles to keep his mind busy',
    ],
    correctIndex: 1,
    explanation:
      'Self-soothing comforts you through sight, sound, smell, taste or touch. Puzzles and reassuring words may help too, but they work through thinking and belong to other skills.',
  },
  {
    id: 'comfort-not-yet-earned',
    module: 'distress',
    skillId: 'self-soothe',
    scenario:
      "Alison looks after her father. She snapped at him, and has apologised. Still shaky, she thinks of clean pyjamas and her favourite music, then feels that she hasn't earned them. What would DBT suggest?",
    options: [
      'Wait until the guilt has eased a little',
      'Save them as a reward for a better day',
      'Do something nice for him first',
      'Have them anyway, whether she feels deserving or not',
    ],
    correctIndex: 3,
    explanation:
      'Soothing is a way to get through distress, not a prize for good behaviour. Alison has already made her repair. Holding comfort back leaves her more frayed for the next hard moment.',
  },
  {
    id: 'brief-break-from-moving-house',
    module: 'distress',
    skillId: 'improve-the-moment',
    scenario:
      'Halfway through packing for a move that she did not choose, Sinead is close to breaking down. She remembers that the V in IMPROVE stands for Vacation. Which version fits?',
    options: [
      'Twenty minutes in the park, then back to the boxes',
      'Leaving it for a few days and staying with a friend',
      "Promising herself a weekend away once it's all over",
      'Going to bed until she feels able to face it',
    ],
    correctIndex: 0,
    explanation:
      'The break in IMPROVE is short, taken now, and has an end that you choose beforehand. An open-ended one tends to become avoidance, with the same boxes waiting and less time to pack them.',
  },
  {
    id: 'bitterness-comes-back',
    module: 'distress',
    skillId: 'turning-the-mind',
    scenario:
      'Last week, Patrick felt that he had accepted being made redundant. Today he passes his old office and "Why me?" comes roaring back. What does turning the mind involve?',
    options: [
      'Switching his thoughts to something more pleasant',
      'Looking for the upsides of having left that job',
      "Working out why it didn't stick the first time",
      'Choosing to face the fact again, as often as it takes',
    ],
    correctIndex: 3,
    explanation:
      'Acceptance rarely stays put after one decision. Turning the mind is spotting that you are fighting the facts again and choosing once more. It turns you towards what happened, where distraction would turn you away.',
  },
  {
    id: 'new-booking-system',
    module: 'distress',
    skillId: 'willingness',
    scenario:
      "Dagny's workplace has a new booking system, and it is here to stay. She has been refusing to learn it, and her own shifts are getting muddled. What would willingness look like?",
    options: [
      'Sitting through the training so that no one can complain',
      'Doing the training properly, though she still dislikes it',
      'Giving herself time until she feels more open to it',
      'Talking herself into seeing it as an improvement',
    ],
    correctIndex: 1,
    explanation:
      'Willingness is doing what the situation needs, and doing it fully. It does not depend on liking the change or feeling ready. Going through the motions is often wilfulness in a quieter form.',
  },
  {
    id: 'wilful-about-the-exercises',
    module: 'distress',
    skillId: 'willingness',
    scenario:
      'Recovering from a hip operation, Len thinks, "I shouldn\'t have to do these exercises, and I won\'t." He recognises this as wilfulness, but it will not budge. What might he ask himself?',
    options: [
      '"Who is really to blame for the state that I\'m in?"',
      '"How can I take my mind off this until the mood passes?"',
      '"What am I afraid will happen if I give them a real try?"',
      '"Why do I have to be so stubborn about everything?"',
    ],
    correctIndex: 2,
    explanation:
      'Wilfulness that will not shift is often guarding against a threat, such as trying hard and not getting better. Naming that fear can loosen it. Scolding himself is just one more fight.',
  },
  {
    id: 'stuck-in-the-post-office',
    module: 'distress',
    skillId: 'half-smile',
    scenario:
      'In a slow post office queue, Oksana feels her jaw set with resentment. She tries a half-smile. What does she do?',
    options: [
      "Puts on a cheerful look so that no one sees she's cross",
      "Catches the cashier's eye and smiles warmly",
      'Thinks of something funny until a real smile comes',
      'Relaxes her face and turns her mouth up a touch',
    ],
    correctIndex: 3,
    explanation:
      'A half-smile is a relaxed face with a tiny upturn that others may not even see. It is a message from your body to your own mind. A cheerful mask is for other people, and tends to add tension.',
  },
  {
    id: 'fists-under-the-table',
    module: 'distress',
    skillId: 'willing-hands',
    scenario:
      "At a residents' meeting, the vote goes against Femi and the matter is closed. He wants to accept it, but his fists are clenched under the table. How would he use willing hands?",
    options: [
      'Fold them together calmly to keep them still',
      'Rest them on his lap, palms up, fingers loose',
      'Shake them hard and let the anger run out',
      'Offer a handshake to those who won the vote',
    ],
    correctIndex: 1,
    explanation:
      "Open, upturned hands are the body's posture of acceptance, and the mind often follows a little way. Folding them hides the struggle without easing it. Nobody else needs to see willing hands for them to help.",
  },
  {
    id: 'fraud-in-the-new-job',
    module: 'distress',
    skillId: 'current-thoughts',
    scenario:
      'In her first week as a team leader, Anjali keeps thinking, "I\'m a fraud." She wants to practise mindfulness of current thoughts. What does she do with it?',
    options: [
      'Says "stop" in her head whenever it starts',
      'Sees it as an event in her mind, like a passing cloud',
      'Catches it and swaps in a kinder phrase',
      'Answers it with a list of her achievements',
    ],
    correctIndex: 1,
    explanation:
      'This skill changes how you relate to a thought and leaves its content alone. Arguing with it or replacing it treats it as something that must be settled, and blocking it tends to bring it back.',
  },
  {
    id: 'replaying-a-wedding-toast',
    module: 'distress',
    skillId: 'current-thoughts',
    scenario:
      'Days after stumbling over a wedding toast, Ed still hears "I ruined it" on a loop. His therapist suggests singing the words to a nursery tune. What is that for?',
    options: [
      'To drive the thought out of his mind for good',
      'To help him hear the thought as only words',
      'To show him how silly he is being about it',
      'To prove to him that the thought is untrue',
    ],
    correctIndex: 1,
    explanation:
      "Playing with a thought's sound loosens its grip, so it feels less like a report of fact. Whether it is true is a job for Check the Facts. The thought may still visit, and Ed is not being mocked for having it.",
  },
  {
    id: 'nothing-in-the-feet',
    module: 'distress',
    skillId: 'body-scan',
    scenario:
      'During a body scan after work, Halima reaches her feet and cannot feel much of anything there. What is the practice at this point?',
    options: [
      'Go back and start again with more concentration',
      'Note the blankness, and move on in her own time',
      'Stay there and wait for some sensation to come through',
      'Imagine them growing warm, heavy and deeply relaxed',
    ],
    correctIndex: 1,
    explanation:
      'A body scan asks what is there, and "not much" is a real answer. It does not try to produce sensations or relaxation, so there is nothing for Halima to fix.',
  },
  {
    id: 'betting-advert-at-half-time',
    module: 'distress',
    skillId: 'urge-surfing',
    scenario:
      'Craig has given up betting. An advert at half-time sets off a strong urge, and he decides to surf it. What does he do?',
    options: [
      'Looks at the odds, without betting, to take the edge off',
      'Notices it and holds it back with willpower',
      'Reasons with himself about what it would cost',
      'Follows how the pull feels in his body as it rises and falls',
    ],
    correctIndex: 3,
    explanation:
      'Urge surfing is riding an urge with curiosity, neither obeying nor fighting it. Urges tend to crest and fall when they are not fed, and a look at the odds would feed this one.',
  },
  {
    id: 'second-craving-of-the-day',
    module: 'distress',
    skillId: 'urge-surfing',
    scenario:
      'Lucia rode out a cigarette craving after breakfast, and it faded. After lunch, another arrives, just as strong. What does this tell her?',
    options: [
      'Urges do come back, so this is another wave to ride',
      'This one will grow and grow unless she smokes',
      'Surfing is better suited to milder habits',
      'She may not have let the first one go completely',
    ],
    correctIndex: 0,
    explanation:
      'Surfing gets you through one urge and does not promise that it is the last. A new craving is no sign of doing it wrong. Over time, urges that are not acted on tend to come less often.',
  },
  {
    id: 'dreading-the-ward-round',
    module: 'distress',
    skillId: 'effective-rethinking',
    scenario:
      'Whenever a senior nurse questions him, student nurse Theo thinks, "She\'ll see I\'m hopeless," and panics. He wants to practise effective rethinking with relaxation. Which line should he rehearse?',
    options: [
      '"I\'ll get every answer right, so relax."',
      '"Being asked is how I learn, so relax."',
      '"I mustn\'t let my nerves show, so relax."',
      '"Her opinion means nothing, so relax."',
    ],
    correctIndex: 1,
    explanation:
      'The new thought needs to answer the frightening one and be believable, and is then paired with letting go on the out-breath. A promise to be perfect collapses at the first question that he cannot answer.',
  },
  {
    id: 'crying-baby-at-four',
    module: 'distress',
    skillId: 'self-encouragement',
    scenario:
      'It is four in the morning. The baby is fed, well and still crying, and Rosa thinks, "I can\'t do this." Which words are self-encouragement?',
    options: [
      '"This is hard, and I\'ve got through nights like it."',
      '"I\'m sure that he\'ll sleep right through tomorrow."',
      '"Come on, there\'s nothing to be upset about."',
      '"Other parents manage, so I should be able to as well."',
    ],
    correctIndex: 0,
    explanation:
      'Good encouragement is what you would say to a friend: kind, and true enough to believe. A comparison with other parents has a scolding folded inside it, and a rosy promise may not be kept. It is also fine to put the baby down somewhere safe and take a few minutes, or ring someone.',
  },
  {
    id: 'box-for-bad-nights',
    module: 'distress',
    skillId: 'crisis-kit',
    scenario:
      'Ash is putting together a box for very bad nights, with mints, a soft scarf, a puzzle book and photos of the dog. What would be the most useful thing to add?',
    options: [
      'Old letters that help to bring on a good cry',
      'A full set of notes from the skills course',
      'A list of past mistakes not to be repeated',
      'A card with three skills and people to ring',
    ],
    correctIndex: 3,
    explanation:
      'In a crisis it is hard to read, remember or choose, so a kit works best when it is short and ready to use. A whole folder of notes asks too much, and painful reminders can deepen the distress.',
  },
  {
    id: 'scratchcards-after-four-months',
    module: 'distress',
    skillId: 'dialectical-abstinence',
    scenario:
      'After four months without gambling, Donna buys scratchcards on a bad day. She thinks, "That\'s blown it, so I may as well carry on." What does dialectical abstinence suggest?',
    options: [
      'Hold on to the shame as a guard against next time',
      'Aim for cutting down, as that may be more realistic',
      'Stop here, learn from it and commit fully again',
      'Write off this week and make a clean start on Monday',
    ],
    correctIndex: 2,
    explanation:
      'Dialectical abstinence joins a complete commitment to stopping with a plan for keeping any slip small. A lapse does not erase four months or change the goal. Waiting for Monday gives it days to grow.',
  },
  {
    id: 'cured-after-six-months',
    module: 'distress',
    skillId: 'clear-mind',
    scenario:
      'Six months sober, Rob feels wonderful. He says that the problem is behind him, drops his support group and plans evenings at his old pub. What would clear mind say?',
    options: [
      '"I\'m doing well, and I could still be tempted."',
      '"I\'ve recovered, and testing myself will prove it."',
      '"I\'ve worked hard, and I can trust myself again now."',
      '"I can\'t let myself enjoy this, or I\'ll slip."',
    ],
    correctIndex: 0,
    explanation:
      'Clear mind enjoys recovery while remembering that relapse is possible. Feeling cured is what DBT calls clean mind, and it is risky because it drops the very supports that have been working.',
  },
  {
    id: 'empty-weekends-without-cannabis',
    module: 'distress',
    skillId: 'community-reinforcement',
    scenario:
      'Since Kyle stopped using cannabis, his weekends have been empty and lonely, and the old life is starting to look good. What does community reinforcement point him towards?',
    options: [
      'Asking his family to warn him when he seems tempted',
      'Reminding himself daily of the harm that it did him',
      'Finding good company that makes the new life feel rewarding',
      'Staying quietly at home and waiting out the cravings',
    ],
    correctIndex: 2,
    explanation:
      'A change lasts more easily when living without the habit pays better than living with it. Warnings and reminders may hold Kyle back for a while, but they put nothing good into his Saturdays.',
  },
  {
    id: 'one-account-left-open',
    module: 'distress',
    skillId: 'burning-bridges',
    scenario:
      'Simone has decided to stop online gambling for good. She has deleted the apps, but keeps one account open "just in case". What would burning bridges mean?',
    options: [
      'Keeping it, and proving that she can resist',
      'Cutting off everyone who knew about it',
      'Asking the site to close it and block her from returning',
      'Setting a low weekly limit and sticking to it',
    ],
    correctIndex: 2,
    explanation:
      'Burning bridges means removing your routes back to the habit while your resolve is strong. A limit leaves the route open. The bridges to burn lead to the behaviour, and supportive people are worth keeping close.',
  },
  {
    id: 'tired-of-being-sensible',
    module: 'distress',
    skillId: 'alternate-rebellion',
    scenario:
      'Zara, 19, is sick of being told what to do, and sees that her risky nights out are mostly a way to say "you don\'t own me". Which is alternate rebellion?',
    options: [
      "Dyeing her hair a green that her family can't stand",
      'Learning to let go of her need to defy people',
      'Taking a calming bath and letting the mood pass',
      'Going out as before, but a little less often',
    ],
    correctIndex: 0,
    explanation:
      'Alternate rebellion keeps the defiance and gives it an outlet that does no harm. The wish to be your own person is not the problem, so it does not have to be soothed away or given up.',
  },
  {
    id: 'craving-on-the-drive-home',
    module: 'distress',
    skillId: 'adaptive-denial',
    scenario:
      'Driving home, Imran badly wants the vape that he gave up last month. "Never again" feels unbearable. How might he use adaptive denial?',
    options: [
      'Tell himself that a single puff would hardly count',
      'Tell himself that he was not really hooked at all',
      "Tell himself that what he's longing for is a mint",
      'Tell himself firmly that he has quit for life',
    ],
    correctIndex: 2,
    explanation:
      'Adaptive denial knowingly relabels a craving as a wish for something harmless, or puts it off for five minutes at a time. It serves the decision to stop. Denying that there was ever a problem undermines it.',
  },
];
