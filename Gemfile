source 'https://rubygems.org'

ruby '>= 3.1'

gem 'cocoapods', '~> 1.16'

# CocoaPods loads these, and Ruby 3.4 and later no longer provide all of them as default gems.
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
