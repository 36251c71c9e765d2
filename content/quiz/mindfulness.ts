// The Mindfulness questions of the daily quiz.
import type { QuizQuestion } from '@/types/quiz';

export const mindfulnessQuestions: QuizQuestion[] = [
  {
    id: 'job-offer-far-from-home',
    module: 'mindfulness',
    skillId: 'wise-mind',
    scenario:
      'Priya is offered a better-paid job three hours from her family. Her budget says go, and her stomach sinks whenever she pictures leaving. How might she decide from Wise Mind?',
    options: [
      'Trust the sinking feeling, as the body knows best',
      'Wait and see which choice becomes free of doubt',
      'Gently put her emotions aside and compare the facts',
      'Let both the figures and the dread have a say',
    ],
    correctIndex: 3,
    explanation:
      'Wise Mind draws on reason and emotion together. A gut feeling is worth hearing, but alone it may simply be fear of change. A wise choice can still come with some doubt.',
  },
  {
    id: 'sad-after-selling-the-house',
    module: 'mindfulness',
    skillId: 'wise-mind',
    scenario:
      'After months of thought, Gordon, 74, sells the house whose stairs he can no longer manage. He feels settled about it, yet cries as he hands over the keys. What do the tears suggest?',
    options: [
      'The decision may be right and still be a loss',
      'He leaned too hard on logic',
      'He has slipped back into emotion mind',
      'Deep down, he may know it was a mistake',
    ],
    correctIndex: 0,
    explanation:
      "Wise Mind has room for grief. Gordon's steady sense that the move is right sits beside his love for his home. It would be emotion mind only if the feeling took over and pushed the facts out of view.",
  },
  {
    id: 'certain-about-quitting-choir',
    module: 'mindfulness',
    skillId: 'wise-mind',
    scenario:
      'Passed over for a solo, Bea feels completely sure that she should leave her choir of ten years. She wonders if this is her Wise Mind speaking. What is the best test?',
    options: [
      'Whether it was the first answer to come to her',
      'Whether it still seems right once the sting has eased',
      'Whether the conviction is strong enough to feel in her body',
      'Whether her closest friends would do the same',
    ],
    correctIndex: 1,
    explanation:
      'Emotion mind can feel every bit as certain as Wise Mind, so strength and speed prove little. What is wise tends to hold steady after a feeling has peaked and the facts are back in view.',
  },
  {
    id: 'waiting-for-the-dentist',
    module: 'mindfulness',
    skillId: 'observe',
    scenario:
      "In the dentist's waiting room, Tomasz feels a flutter in his stomach. He decides to practise Observe. What does he do?",
    options: [
      'Traces it back to the visit that first scared him',
      'Breathes slowly and settles it down',
      'Feels the sensation as it shifts',
      'Pictures a calm place where he feels safe',
    ],
    correctIndex: 2,
    explanation:
      'To observe is to attend to what is here without changing or explaining it. Slow breathing and calming images are useful skills too, but their job is to alter the experience.',
  },
  {
    id: 'thought-on-the-bus',
    module: 'mindfulness',
    skillId: 'observe',
    scenario:
      'On the bus, Amara is watching her thoughts come and go. Up pops "I forgot to ring Mum back." If she wants to carry on observing, what comes next?',
    options: [
      'Asking herself, kindly, why it slipped her mind today',
      'Clearing it away and making her mind blank again',
      'Quickly planning the call so she can let it go',
      'Letting it pass by like the others',
    ],
    correctIndex: 3,
    explanation:
      'Observing lets each thought arrive and leave without chasing it or pushing it out. A blank mind is not the goal, and planning the call would be following the thought instead of watching it.',
  },
  {
    id: 'last-evening-of-the-holiday',
    module: 'mindfulness',
    skillId: 'observe',
    scenario:
      'On the last evening of his holiday, Lars feels deeply content. He catches himself straining to make the feeling last. What does Observe invite him to do?',
    options: [
      'Step back from it a little, so tomorrow hurts less',
      'Concentrate on it and fix every detail in his memory',
      'Feel it while it is here, letting it fade when it does',
      'Work out what caused it, so he can have it at home',
    ],
    correctIndex: 2,
    explanation:
      'Observing means neither clinging to pleasant moments nor pushing away painful ones. Gripping the feeling and backing away from it both take Lars out of the evening that he actually has.',
  },
  {
    id: 'manager-looks-at-her-watch',
    module: 'mindfulness',
    skillId: 'describe',
    scenario:
      'While Dev is giving an update, his manager frowns and glances at her watch. Which of these uses Describe?',
    options: [
      '"Her eyebrows drew together, and my face went hot."',
      '"She was getting bored, and I could see it happening."',
      '"I rambled a bit, and it came across badly."',
      '"I noticed that she wanted me to hurry up."',
    ],
    correctIndex: 0,
    explanation:
      'Describe puts words only to what can be observed. Dev can see a face move and feel his own skin, but he cannot see boredom or a wish. Starting with "I noticed" does not turn a guess into a fact.',
  },
  {
    id: 'no-invitation-to-the-barbecue',
    module: 'mindfulness',
    skillId: 'describe',
    scenario:
      'Chloe sees photos of a barbecue that she knew nothing about. "Nobody likes me" runs through her head. How could she put this using Describe?',
    options: [
      '"They probably just forgot to add me to the chat."',
      '"I feel that nobody there really likes me."',
      '"I\'m having the thought that no one likes me."',
      '"Plenty of people care about me, even so."',
    ],
    correctIndex: 2,
    explanation:
      'Describing calls a thought a thought, which leaves room for it to be true or not. "I feel that" dresses a belief up as an emotion, and a kinder guess is still a guess.',
  },
  {
    id: 'telling-the-physio',
    module: 'mindfulness',
    skillId: 'describe',
    scenario:
      "Winston's physiotherapist asks how his knee has been this week. He wants to stick to what he has observed. Which answer does that?",
    options: [
      '"It aches on stairs and is stiff until about ten."',
      '"It\'s been dreadful, and that\'s the honest truth of it."',
      '"I can tell it isn\'t going to heal like the other one."',
      '"It seems to be paying me back for all that gardening."',
    ],
    correctIndex: 0,
    explanation:
      'A description says what, where and when, so another person can picture it. "Dreadful" is heartfelt but is a verdict, and a forecast about healing is not something that Winston can observe.',
  },
  {
    id: 'dancing-at-a-wedding',
    module: 'mindfulness',
    skillId: 'participate',
    scenario:
      'At a wedding, Mei is dancing but keeps checking how she looks and whether her feet are right. What would Participate look like?',
    options: [
      'Keeping a kind, curious eye on her self-consciousness',
      'Giving herself over to the music, even if she gets it wrong',
      'Silently naming each movement as she makes it',
      'Watching one song first and learning the steps properly',
    ],
    correctIndex: 1,
    explanation:
      'Participating is joining in so fully that you stop being your own audience. Naming and watching are mindfulness skills too, but they keep Mei one step outside the dance.',
  },
  {
    id: 'pirates-with-a-grandson',
    module: 'mindfulness',
    skillId: 'participate',
    scenario:
      "Abdul's grandson wants him to play pirates. Abdul would love to be closer to the boy, but feels foolish and stiff. Which choice practises Participate?",
    options: [
      "Waiting for a playful mood, so that it's genuine",
      "Playing along while he reflects on why it's hard",
      "Being the captain wholeheartedly, even while it's awkward",
      'Sitting close by and giving the game his full attention',
    ],
    correctIndex: 2,
    explanation:
      'You can participate before you feel like it, and ease often comes afterwards. Watching attentively is loving, but it is observing from the side of the game.',
  },
  {
    id: 'burnt-rice',
    module: 'mindfulness',
    skillId: 'nonjudgmentally',
    scenario:
      'Nadia burns the rice with guests due in twenty minutes, and thinks, "I\'m a useless cook." Which restatement is nonjudgmental?',
    options: [
      '"That was careless, and I forgive myself."',
      '"It\'s not such a bad mistake."',
      '"I\'m really a very good cook most days."',
      '"I left the heat on high, and now I\'m flustered."',
    ],
    correctIndex: 3,
    explanation:
      'A nonjudgmental statement gives the facts and the feeling, with no grade attached. Swapping "useless" for "good" keeps Nadia on the same scale, ready to slide down it at the next mishap.',
  },
  {
    id: 'judging-the-judging',
    module: 'mindfulness',
    skillId: 'nonjudgmentally',
    scenario:
      'Owen is counting his judgements for a day. By lunch he has reached forty, and thinks, "What a horrible, critical person I am." What fits the practice now?',
    options: [
      'Trying to have fewer in the afternoon',
      'Noting that thought as number forty-one, nothing more',
      'Going back and balancing each with a compliment',
      'Exploring where the habit began',
    ],
    correctIndex: 1,
    explanation:
      'Judging yourself for judging is one more judgement, and it can be noted like the rest. Compliments are evaluations too. The aim of counting is to get better at spotting them, so a high number is no failure.',
  },
  {
    id: 'builder-who-never-came',
    module: 'mindfulness',
    skillId: 'nonjudgmentally',
    scenario:
      "A builder took Farah's deposit and has missed three start dates. She is trying to take a nonjudgmental stance. What does that ask of her?",
    options: [
      'To stay neutral about whether the work gets done',
      'To assume that he has his reasons, and offer him another chance',
      'To let her annoyance go before she gets in touch with him',
      'To state what he did and what it cost, and seek her money back',
    ],
    correctIndex: 3,
    explanation:
      'Dropping judgements does not mean dropping preferences, feelings or consequences. Farah can leave out labels such as "crook" and still ask for a refund. She does not have to invent excuses for him.',
  },
  {
    id: 'three-jobs-at-the-desk',
    module: 'mindfulness',
    skillId: 'one-mindfully',
    scenario:
      'Carys has an invoice to finish, six messages waiting and a call to return. She keeps hopping between them and losing her place. How would she work one-mindfully?',
    options: [
      'Pair the easy messages with the call to free up time',
      'Deal with each one at the moment she thinks of it',
      'Stay with a single task, then move on to the next',
      'Slow right down, keeping all three softly in mind',
    ],
    correctIndex: 2,
    explanation:
      'One-mindfully means giving one thing your whole attention, and coming back when you drift. It need not be slow. Holding all three jobs in mind, however calmly, still splits Carys three ways.',
  },
  {
    id: 'bedtime-story-and-bills',
    module: 'mindfulness',
    skillId: 'one-mindfully',
    scenario:
      'While reading his daughter a bedtime story, Kwame realises that he has spent two pages thinking about the gas bill. What is the one-mindful move?',
    options: [
      'Resolve not to drift again',
      'Stop, and read when his mind is clearer',
      'Come back to the sentence in front of him',
      'Finish the sum in his head so it stops nagging',
    ],
    correctIndex: 2,
    explanation:
      "Realising that you have wandered and returning is the whole skill, however often it happens. The bill can have Kwame's full attention later. Solving it now leaves him half in each place.",
  },
  {
    id: 'form-in-the-wrong-ink',
    module: 'mindfulness',
    skillId: 'effectively',
    scenario:
      "A clerk says that Ingrid's parking permit form must be redone in black ink. The rule seems absurd, the office shuts in fifteen minutes, and she needs the permit today. What is effective?",
    options: [
      'Ask politely to see the policy in writing',
      'Stay calm and explain why the rule makes no sense',
      'Come back when she feels less cross',
      'Borrow a pen and fill it in again',
    ],
    correctIndex: 3,
    explanation:
      'Acting effectively means doing what works for your goal in the situation as it is. Ingrid may be right about the rule, but proving it would use up her fifteen minutes. She can complain once she has the permit.',
  },
  {
    id: 'swapping-weekends-with-an-ex',
    module: 'mindfulness',
    skillId: 'effectively',
    scenario:
      'Marcus needs his ex-wife to swap weekends so he can take their son to a match. Her latest text gets a small detail of an old quarrel wrong. Which question helps him act effectively?',
    options: [
      '"What would be fairest, given our history?"',
      '"What reply gets me closer to what I want?"',
      '"Which words best show how I feel?"',
      '"How can I set the record straight kindly?"',
    ],
    correctIndex: 1,
    explanation:
      'Effectiveness starts from the goal, which today is the match. Correcting the record, even kindly, may win the point and lose the weekend.',
  },
  {
    id: 'tea-before-business',
    module: 'mindfulness',
    skillId: 'effectively',
    scenario:
      "Hana wants her great-uncle's support for a family plan. In his house, you drink tea and ask after everyone before raising business. She finds this slow. What would acting effectively mean?",
    options: [
      'Leaving the plan unspoken, out of respect for him',
      'Keeping her idea back until the usual courtesies are over',
      'Telling him warmly that she finds the ritual hard',
      'Getting to the point, since that is more true to herself',
    ],
    correctIndex: 1,
    explanation:
      'Being effective includes working with the ways of the place you are in. Half an hour of tea costs Hana none of her values. Directness might feel more natural to her, but it makes a yes less likely.',
  },
  {
    id: 'midnight-resignation',
    module: 'mindfulness',
    skillId: 'three-states-of-mind',
    scenario:
      'Stung by a curt email, Jonah starts typing his resignation at midnight. His rent, and his three good years in the job, do not cross his mind. Which state is he in?',
    options: [
      'Wise Mind, because he feels so certain',
      'Wise Mind, because he has self-respect',
      'Emotion mind, because hurt is steering',
      'Reasonable mind, because he has evidence',
    ],
    correctIndex: 2,
    explanation:
      'In emotion mind, a feeling decides which facts get seen. The certainty can pass for wisdom, but Wise Mind would also remember the rent and the good years.',
  },
  {
    id: 'spreadsheet-for-mums-things',
    module: 'mindfulness',
    skillId: 'three-states-of-mind',
    scenario:
      'Clearing her late mother\'s flat, Ruth sorts everything by resale value. She is puzzled when her brother wants to keep a chipped teapot that is "worth nothing". Which state is she in?',
    options: [
      'Reasonable mind, going by facts alone',
      'Wise Mind, letting go of things',
      'Wise Mind, staying steady in a hard week',
      'Emotion mind, being swept along by grief',
    ],
    correctIndex: 0,
    explanation:
      'Reasonable mind is good at lists and prices, but it leaves out love and meaning. Being calm is not the same as being wise. Wise Mind would count what the teapot means as well as what it would fetch.',
  },
  {
    id: 'puppy-on-a-happy-day',
    module: 'mindfulness',
    skillId: 'three-states-of-mind',
    scenario:
      'Thrilled after a wonderful day, Luca puts down a deposit on a puppy. He works twelve-hour shifts and his lease bans pets, but it all feels meant to be. What is going on?',
    options: [
      'Being decisive shows reasonable mind',
      'Delight has carried him into emotion mind',
      'His intuition has led him to Wise Mind',
      'A good mood has opened up his Wise Mind',
    ],
    correctIndex: 1,
    explanation:
      'Pleasant feelings can take the wheel just as painful ones can. The clue is that plain facts have dropped out of sight. A Wise Mind intuition would survive a look at the lease.',
  },
  {
    id: 'no-answer-about-the-course',
    module: 'mindfulness',
    skillId: 'ask-wise-mind',
    scenario:
      'Sunita sits quietly, breathes in and asks her Wise Mind whether to go back to college. She listens for a few minutes, and nothing comes. What now?',
    options: [
      'Tell herself the answer that seems most sensible',
      "Take the silence as a sign that she isn't ready yet",
      'Leave the question open for now',
      'Stay sitting and keep asking for a clear reply',
    ],
    correctIndex: 2,
    explanation:
      'Asking Wise Mind means listening for an answer, and sometimes there is none yet. Supplying one herself, or treating silence as a no, would cut the listening short.',
  },
  {
    id: 'unwelcome-quiet-answer',
    module: 'mindfulness',
    skillId: 'ask-wise-mind',
    scenario:
      'Fraser asks his Wise Mind whether he can afford a weekend abroad with friends. A quiet, steady "no" comes, and it matches his bank balance. He is disappointed. What does he make of it?',
    options: [
      "It is only logic, as it's about money",
      'It may be fear, since wisdom brings relief',
      'It needs asking again until he feels at peace',
      'It may be right, though unwelcome',
    ],
    correctIndex: 3,
    explanation:
      'Wise Mind does not only say what we hope to hear. This answer is steady and fits the facts, which are both good signs. Asking over and over for a different one is usually emotion mind bargaining.',
  },
  {
    id: 'lost-count-on-a-break',
    module: 'mindfulness',
    skillId: 'counting-breaths',
    scenario:
      'On her break, Yasmin is counting her breaths from one to ten. For the third time, she loses her place somewhere in thoughts about her next shift. What does the practice suggest?',
    options: [
      'Pick up from her best guess',
      'Try later, when her mind is quieter',
      'Begin again at one',
      'Breathe more deeply to hold her focus',
    ],
    correctIndex: 2,
    explanation:
      'Starting over is the exercise itself, and each return strengthens attention. Reaching ten does not matter, so there is no need to guess her place or wait for a quieter mind.',
  },
  {
    id: 'breath-focus-brings-panic',
    module: 'mindfulness',
    skillId: 'counting-breaths',
    scenario:
      'Two minutes into counting his breaths, Callum feels panic climbing and an old, frightening memory pressing in. He is starting to feel swamped. What is the skilful thing to do?',
    options: [
      'Take bigger, quicker breaths to get more air',
      'Follow the memory gently and see where it leads him',
      'Keep going to the end, as stopping would be avoidance',
      'Open his eyes and turn to the things around him',
    ],
    correctIndex: 3,
    explanation:
      'Turning inward can stir panic or memories, and it is fine to stop. Moving attention to the room is still mindfulness, with a steadier anchor. Pushing on while swamped is not the goal, and a therapist can help him find a pace.',
  },
  {
    id: 'foggy-in-the-supermarket',
    module: 'mindfulness',
    skillId: 'five-senses-grounding',
    scenario:
      'In a busy supermarket, Zofia gets a far-away, unreal feeling that she knows comes with stress. She wants to ground herself. What might she do?',
    options: [
      'Grip the cool trolley handle and name five things she sees',
      'Think back over the day to find what set it off',
      'Turn inward and let herself drift with the feeling',
      'Close her eyes and imagine lying on a quiet beach',
    ],
    correctIndex: 0,
    explanation:
      'Grounding uses the senses to reconnect you with where you are right now. An imagined beach can soothe at other times, but Zofia already feels far away, and it may take her further.',
  },
  {
    id: 'still-nervous-before-the-test',
    module: 'mindfulness',
    skillId: 'five-senses-grounding',
    scenario:
      'Before his driving test, Idris goes through what he can see, touch, hear, smell and taste. His mind stops racing ahead, but he is still nervous. How did the grounding go?',
    options: [
      'It may not suit him, as the nerves are still there',
      'It was probably done too quickly',
      "It half worked, and needs repeating until he's calm",
      'It did its job, as he is back in the present',
    ],
    correctIndex: 3,
    explanation:
      'Grounding aims to bring attention back to here and now, and feelings may come along too. Idris can drive while nervous. Making calm the measure turns a skill that worked into one that seems to have failed.',
  },
  {
    id: 'walk-to-the-station',
    module: 'mindfulness',
    skillId: 'mindful-walking',
    scenario:
      'Elena finds sitting still very hard, so she wants to use her brisk walk to the station as mindfulness practice. What makes it one?',
    options: [
      'Feeling each foot meet the pavement',
      'Playing a talk about mindfulness as she goes',
      'Using the quiet to think through her day',
      'Slowing to a very gentle pace',
    ],
    correctIndex: 0,
    explanation:
      'A walk becomes mindful when attention rests on the walking and returns to it. Any speed will do, since a slow stroll can be just as absent-minded as a fast one.',
  },
  {
    id: 'slice-of-birthday-cake',
    module: 'mindfulness',
    skillId: 'mindful-eating',
    scenario:
      'Rohan is given a slice of cake at an office birthday and decides to eat it mindfully. What does that involve?',
    options: [
      'Making sure that he stops at a sensible amount',
      'Really tasting each bite',
      'Finding a way to enjoy every mouthful',
      'Considering whether it is a nourishing choice for him',
    ],
    correctIndex: 1,
    explanation:
      'Mindful eating is about experiencing food, whether it turns out delicious or dull. It is not a way to eat less or to sort foods into good and bad.',
  },
  {
    id: 'drill-in-the-park',
    module: 'mindfulness',
    skillId: 'mindful-listening',
    scenario:
      'Maureen is on a park bench, listening mindfully to the sounds around her. Over the birdsong, a road drill starts up. How can she go on with the practice?',
    options: [
      'Remind herself that the roadworks are useful',
      'Hear its pitch and rhythm as one more sound',
      'Pause and wait patiently for the quiet to return',
      'Tune it out and listen harder for the birds',
    ],
    correctIndex: 1,
    explanation:
      'Mindful listening takes in whatever reaches the ears, liked or not. Straining to shut out the drill turns the practice into a fight. Maureen can notice her irritation too.',
  },
  {
    id: 'wishes-that-feel-hollow',
    module: 'mindfulness',
    skillId: 'loving-kindness',
    scenario:
      'Aiden tries saying "May I be happy" to himself. The words feel false and stir up self-criticism. What is a good way to continue with loving kindness?',
    options: [
      'Start with his dog, who is easy to wish well',
      'Begin with the person he finds hardest to forgive',
      'Repeat it more firmly and drown out the doubts',
      'List the reasons why he deserves to be happy first',
    ],
    correctIndex: 0,
    explanation:
      'Loving kindness grows most easily from someone you already care for, and you can come round to yourself later. The wishes need not be earned, and forcing them tends to make the critic louder.',
  },
  {
    id: 'goodwill-for-a-prickly-neighbour',
    module: 'mindfulness',
    skillId: 'loving-kindness',
    scenario:
      'After weeks of practising loving kindness, Grace tries including a neighbour who is often rude about parking. What is she taking on by doing so?',
    options: [
      'Wishing him well, whatever she thinks of his manners',
      'Letting the parking matter drop from now on',
      'Forgiving him for the things that he has said',
      'Coming to feel real fondness for him in time',
    ],
    correctIndex: 0,
    explanation:
      'Loving kindness is the practice of offering goodwill. It does not require forgiving, liking or giving way, so Grace can wish him peace and still speak up about the parking.',
  },
  {
    id: 'day-off-with-targets',
    module: 'mindfulness',
    skillId: 'doing-and-being',
    scenario:
      'On his first day off in weeks, Kenji visits a garden. He finds himself timing the route and ticking off every glasshouse. What would bring in some being mind?',
    options: [
      'Sitting by the pond with nothing to achieve',
      'Setting a goal of feeling relaxed by lunch',
      'Learning the names of a few plants that he loves',
      'Finishing the route early to earn a proper rest',
    ],
    correctIndex: 0,
    explanation:
      'Being mind is present without trying to get anywhere. Making relaxation a target, or a reward for finishing, hands it straight back to doing mind.',
  },
  {
    id: 'tax-return-and-the-present',
    module: 'mindfulness',
    skillId: 'doing-and-being',
    scenario:
      'Since taking up meditation, Willow has been "staying in the moment" and leaving her tax return, which is due on Friday. What would balance look like?',
    options: [
      'Meditating until the deadline bothers her less',
      'Planning the job, and being present for each part',
      'Putting mindfulness aside, and getting the form sent off',
      "Trusting that she'll start when the time feels right",
    ],
    correctIndex: 1,
    explanation:
      'Life needs doing mind as well as being mind, and Wise Mind holds the two together. Willow can work towards a goal with awareness, so she need not give up mindfulness to get the form done.',
  },
  {
    id: 'all-or-nothing-revision',
    module: 'mindfulness',
    skillId: 'everyday-middle-path',
    scenario:
      'Tariq studies for twelve hours a day until he is worn out, then does nothing for a week, then starts again in a panic. What would the middle path be?',
    options: [
      'Accepting that bursts are simply how he works',
      'The same long days, with better rewards to keep him going',
      'Studying only on the days when he feels up to it',
      'A few hours on most days, with time off planned in',
    ],
    correctIndex: 3,
    explanation:
      'The middle path keeps what is true at both ends: the exam matters, and so does rest. Studying only when he feels like it would give Tariq his rest but leave the exam to chance.',
  },
  {
    id: 'accepting-and-changing-lateness',
    module: 'mindfulness',
    skillId: 'everyday-middle-path',
    scenario:
      'Bronagh is often late. She worries that if she accepts herself as she is, she will stop trying to be on time. Which view takes the middle path?',
    options: [
      '"I\'m acceptable now, and I can work on this."',
      '"Self-criticism is the thing that keeps me trying."',
      '"If I truly accept myself, I needn\'t change."',
      '"I\'ll accept myself once I\'ve made some progress."',
    ],
    correctIndex: 0,
    explanation:
      'The middle path holds acceptance and change at the same time, each in full. Making acceptance a prize for improving leaves Bronagh with only the change half.',
  },
];
