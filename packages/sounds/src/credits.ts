const paragraphs = (...texts: string[]) => texts.join('\n\n');

export const CREDITS: readonly { title: string; text: string }[] = [
  {
    title: 'Library sounds',
    text: 'Made for Stage Sound Cue by synthesis and from the recordings below.',
  },
  {
    title: 'Public domain recordings',
    text: paragraphs(
      'These come from the Sonic Pi sample collection, and their makers placed them in the public domain under CC0 1.0.',
      'Sword: "perc_swash" by qubodup, freesound.org sound 60009.',
      'Punch: "perc_impact2" by hullum, freesound.org sound 415581.',
      'Explosion: "misc_cineboom" by Northern_Monkey, freesound.org sound 177242.',
      'Drum roll: "drum_roll" by Heigh-hoo, freesound.org sound 19433.',
    ),
  },
  {
    title: 'Fluid SoundFont (MIT licence)',
    text: paragraphs(
      'Applause, Cheering, Birdsong, Phone bell, Doorbell, Gunshot and the cymbals of Drum roll use recordings from FluidR3Mono_GM.',
      'Original stereo version copyright © 2000-2002, 2008 Frank Wen. Mono version copyright © 2014-16 Michael Cowgill. Temple Blocks copyright © 2002 Ethan Winer. Drumline Percussion copyright © 2016 Michael Schorsch.',
      'Made with the help of Suren M. Seron, Scott Hanan, Steve Aupperle, Chris Gillman, Alex Taubr, Chris Prola, Andrew Klenk, Winfried Hubbe, Dylan, Tim, Gort, Uros Katic, Ethan Winer and Toby Smithe.',
      'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
      'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
      'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
    ),
  },
];
